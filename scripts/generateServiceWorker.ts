// The last step of `npm run build`: precaches the browser app so that it starts with no network.
import { generateSW } from 'workbox-build';

void generateSW({
  globDirectory: 'dist',
  globPatterns: [
    '*.{html,ico,png,webmanifest}',
    '_expo/static/js/web/*.js',
    'assets/**/*.{png,ttf}',
  ],
  // The default skips node_modules, and the exported fonts have that in their paths.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10_000_000,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(health|media)\b/],
  swDest: 'dist/service-worker.js',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
}).then(({ count }) => console.log(`The service worker precaches ${count} files.`));
