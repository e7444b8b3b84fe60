import express, { Router, type Response } from 'express';
import { z } from 'zod';
import type { Context } from '../../context.js';
import { createTextSchema } from '../../http/schemas.js';
import { getPageLocale, sendPage } from '../../pages/layout.js';
import { RevokedLinkCard, ShopPage } from './shop-page.js';
import { SHOP_TEXTS } from './shop-page.texts.js';
import {
  checkCode,
  findShopReward,
  redeemCode,
  setRewardPaused,
  type CodeCheck,
} from './shops.service.js';

const MAX_FORM_SIZE = '2kb';
const MAX_TYPED_CODE_LENGTH = 32;

// A malformed form reads as a check of an unknown code, which staff can simply type again.
const formSchema = z
  .object({
    action: z.enum(['check', 'redeem', 'pause', 'resume']),
    code: createTextSchema(0, MAX_TYPED_CODE_LENGTH).default(''),
  })
  .catch({ action: 'check', code: '' });

async function sendShopPage(
  context: Context,
  response: Response,
  { token, check, typedCode }: { token: string; check?: CodeCheck; typedCode?: string },
): Promise<void> {
  const locale = getPageLocale(response.req);
  const reward = await findShopReward(context, token);
  if (!reward) {
    return sendPage(response, {
      status: 404,
      title: SHOP_TEXTS[locale].revokedTitle,
      content: <RevokedLinkCard locale={locale} />,
    });
  }
  sendPage(response, {
    status: check?.result === 'throttled' ? 429 : 200,
    title: reward.shopName,
    content: (
      <ShopPage
        locale={locale}
        reward={reward}
        check={check}
        typedCode={typedCode}
        now={context.clock.now()}
      />
    ),
  });
}

/** The token in the path is the only credential. Helmet's `no-referrer` keeps it from leaking. */
export function createShopPageRouter(context: Context): Router {
  const router = Router();
  router
    .route('/shop/:token')
    .get((request, response) => sendShopPage(context, response, { token: request.params.token }))
    .post(express.urlencoded({ limit: MAX_FORM_SIZE }), async (request, response) => {
      const { token } = request.params;
      const reward = await findShopReward(context, token);
      if (!reward) return sendShopPage(context, response, { token });
      const { action, code } = formSchema.parse(request.body);
      if (action === 'pause' || action === 'resume') {
        await setRewardPaused(context, reward.id, action === 'pause');
        return response.redirect(303, `?lang=${getPageLocale(request)}`);
      }
      const check =
        action === 'redeem'
          ? await redeemCode(context, reward.id, code)
          : await checkCode(context, reward.id, code);
      return sendShopPage(context, response, { token, check, typedCode: code });
    });
  return router;
}
