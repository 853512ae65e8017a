import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { ApiError } from '@/models/apiError';
import { MAX_UPLOAD_BYTES } from '@/models/media';

import { describeError } from '../errorCauses';

const EXPECTED_FORMAT = 'Send one file as multipart/form-data in the field "file".';
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const limits = { fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 8, fieldSize: 1024 };
const parseMultipartBody = promisify(multer({ limits }).single('file'));

function createTooLargeError(): ApiError {
  return new ApiError('too_large', `The picture is larger than ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`);
}

/** Reads the multipart field `file` into memory. */
export async function readUploadedFile(request: Request, response: Response): Promise<Buffer> {
  // Multer reports an oversized file only after it has drained the whole body.
  if (Number(request.get('Content-Length')) > MAX_UPLOAD_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeError();
  }
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw createTooLargeError();
    }
    throw new ApiError('invalid_request', `${describeError(error)}. ${EXPECTED_FORMAT}`);
  }
  if (!request.file) throw new ApiError('invalid_request', EXPECTED_FORMAT);
  return request.file.buffer;
}
