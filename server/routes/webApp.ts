import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Response, Router, static as serveStatic } from 'express';

const CONTENT_HASH = /[0-9a-f]{32}/;

function setCacheControl(response: Response, filePath: string): void {
  const isImmutable = CONTENT_HASH.test(path.basename(filePath));
  response.set('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the exported browser app, if `webDirectory` holds one at start-up. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  if (!existsSync(path.join(webDirectory, 'index.html'))) return router;

  router.use(serveStatic(webDirectory, { redirect: false, setHeaders: setCacheControl }));
  router.get('/*screen', (request, response, next) => {
    // Not request.accepts(): scripts accept */*, and a missing script must be a 404.
    if (!request.get('Accept')?.includes('text/html')) return next();
    setCacheControl(response, 'index.html');
    response.vary('Accept').sendFile('index.html', { root: webDirectory });
  });
  return router;
}
