import { Router } from 'express';

import type { AppDependencies } from '../dependencies';
import { getSession, requireSession } from '../middleware/authentication';
import { readUploadedFile } from '../middleware/fileUpload';
import { locateMedia, storeMedia } from '../services/media';
import { consumeRateLimit } from '../services/rateLimiter';

export function createMediaRouter(dependencies: AppDependencies): Router {
  const authenticate = requireSession(dependencies.database);
  const router = Router();

  router.post('/media', authenticate, async (request, response) => {
    const { accountId } = getSession(response);
    await consumeRateLimit(dependencies, 'uploadsByAccount', accountId);
    const upload = await readUploadedFile(request, response);
    response.status(201).json(await storeMedia(dependencies, accountId, upload));
  });

  router.get('/media/:remoteKey', authenticate, async (request, response) => {
    const { accountId } = getSession(response);
    const file = await locateMedia(dependencies, accountId, request.params.remoteKey);
    // MEDIA_DIR may be inside a hidden directory.
    response.type(file.mimeType).sendFile(file.filePath, { dotfiles: 'allow' });
  });

  return router;
}
