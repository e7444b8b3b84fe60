import { Router } from 'express';
import type { Context } from '../../context.js';
import { idSchema } from '../../http/schemas.js';
import { getPageLocale, sendPage } from '../../pages/layout.js';
import { sendNotFoundPage } from '../../pages/not-found.js';
import { WorldPage } from './world-page.js';
import { findWorldDetail } from './world-views.service.js';

/** The page behind a World's `shareUrl`. It shows what a guest may see. */
export function createWorldPageRouter(context: Context): Router {
  return Router().get('/w/:id', async (request, response) => {
    const id = idSchema.safeParse(request.params.id);
    const world = id.success ? await findWorldDetail(context, null, id.data) : undefined;
    if (!world) return sendNotFoundPage(response);
    sendPage(response, {
      title: world.title,
      description: world.description,
      imageUrl: world.coverUrl,
      content: <WorldPage locale={getPageLocale(request)} world={world} />,
    });
  });
}
