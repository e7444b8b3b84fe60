import { z } from 'zod';
import { consumeRateLimit } from '../../http/rate-limit.js';
import { defineRawRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { readPhotoFile, storePhoto } from './photo-files.service.js';
import { readPhotoUpload } from './photo-upload.js';
import { buildPhotoUrls } from './photos.mappers.js';
import { binarySchema, photoQuerySchema, photoSchema } from './photos.schemas.js';
import { assertPhotoVisible } from './photos.service.js';

const UPLOAD_LIMIT = { name: 'photo_uploads', maxCount: 60, windowSeconds: 3600 };

export const photoRoutes = [
  defineRawRoute(
    {
      operationId: 'uploadPhoto',
      summary: 'Upload a JPEG, PNG or WebP photo',
      method: 'post',
      path: '/photos',
      access: 'member',
      responses: { 201: photoSchema },
      openApi: {
        request: {
          body: {
            required: true,
            content: { 'multipart/form-data': { schema: z.object({ photo: binarySchema }) } },
          },
        },
      },
    },
    async ({ context, user, request }, response) => {
      await consumeRateLimit(context, UPLOAD_LIMIT, user.id);
      const id = await storePhoto(context, user.id, await readPhotoUpload(request, response));
      response.status(201).json({ id, url: buildPhotoUrls(context.settings, id).photoUrl });
    },
  ),
  defineRawRoute(
    {
      operationId: 'getPhoto',
      summary: 'Get a photo. One that no public content shows needs the token of its uploader',
      method: 'get',
      path: '/photos/{id}',
      access: 'optional',
      params: idParamsSchema,
      query: photoQuerySchema,
      responses: {},
      openApi: {
        responses: {
          200: { description: 'OK', content: { 'image/jpeg': { schema: binarySchema } } },
        },
      },
    },
    async ({ context, user, params, query }, response) => {
      await assertPhotoVisible(context.database, params.id, user);
      const content = await readPhotoFile(context, params.id, query.size);
      response
        .set({
          // Caches revalidate each time, so that hiding content hides its photo at once.
          'Cache-Control': 'private, no-cache',
          ETag: `"${params.id}.${query.size}"`,
          // Link previews embed the photo from other origins.
          'Cross-Origin-Resource-Policy': 'cross-origin',
        })
        .type('jpeg')
        .send(content);
    },
  ),
];
