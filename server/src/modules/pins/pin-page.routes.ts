import { Router } from 'express';
import type { Context } from '../../context.js';
import { idSchema } from '../../http/schemas.js';
import { getPageLocale, sendPage } from '../../pages/layout.js';
import { sendNotFoundPage } from '../../pages/not-found.js';
import { buildPinPage } from './pin-page.js';
import { findPin } from './pin-views.service.js';

/** Serves the page behind a pin's `shareUrl`. It shows what a guest may see. */
export function createPinPageRouter(context: Context): Router {
  return Router().get('/p/:id', async (request, response) => {
    const { data: pinId } = idSchema.safeParse(request.params.id);
    const pin = pinId && (await findPin(context, null, pinId));
    if (pin) sendPage(response, buildPinPage(pin, getPageLocale(request), context.clock.now()));
    else sendNotFoundPage(response);
  });
}
