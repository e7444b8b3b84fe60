import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from '../../http/api-error.js';
import { PHOTO_RULES } from './photos.rules.js';

const parseMultipart = promisify(
  multer({
    limits: { fileSize: PHOTO_RULES.maxBytes, files: 1, fields: 4, fieldSize: 1024 },
  }).single('photo'),
);

/** Returns the bytes of the multipart field `photo`. */
export async function readPhotoUpload(request: Request, response: Response): Promise<Buffer> {
  if (request.is('multipart/form-data') === false) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  await parseMultipart(request, response).catch((error: unknown) => {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('payload_too_large', `photo exceeds maxBytes=${PHOTO_RULES.maxBytes}`);
    }
    throw new ApiError('validation_failed', 'The body must hold exactly one file, in field=photo');
  });
  if (!request.file) {
    throw new ApiError('validation_failed', 'field=photo is missing', { fields: ['photo'] });
  }
  return request.file.buffer;
}
