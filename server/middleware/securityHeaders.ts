import type { RequestHandler } from 'express';
import helmet from 'helmet';

// Photos, the logo and the fonts of the estimate preview are data: or blob: URLs.
const LOCAL_SOURCES = ["'self'", 'data:', 'blob:'];

export const setSecurityHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    directives: {
      // react-native-web and the preview's srcdoc iframe, which inherits this policy, inline CSS.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: LOCAL_SOURCES,
      fontSrc: LOCAL_SOURCES,
      connectSrc: LOCAL_SOURCES,
      // It would break every subresource over plain HTTP on a LAN.
      upgradeInsecureRequests: null,
    },
  },
  // Browsers reject these two over plain HTTP, with a console error.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  strictTransportSecurity: { includeSubDomains: false },
});
