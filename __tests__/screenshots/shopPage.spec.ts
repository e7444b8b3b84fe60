import { createShopLink, revokeShopLink } from '../../src/services/api/generated';
import { expect, test } from '../support/screenshots';
import { createCreatorWorld, earnRewardCode } from '../support/studio';
import { COFFEE_REWARD } from '../support/worlds';

async function checkCode(page, code) {
  await page.getByRole('textbox').fill(code);
  await page.locator('button[value=check]').click();
}

test("a shop's page", async ({ api, page, locale, captureScreen }) => {
  const creator = await api.createSession();
  const checkpoints = [{ reward: { ...COFFEE_REWARD, quantity: 20 } }, {}];
  const world = await createCreatorWorld(creator, { checkpoints, isPublished: true });
  const code = await earnRewardCode(await api.createSession(), world);
  const path = { id: world.checkpoints[0].reward.id };
  const { data: link } = await createShopLink({ client: creator.client, path });
  await page.goto(`${link.url}?lang=${locale}`);
  await captureScreen('shop-form');

  await checkCode(page, 'K7MP 4XQ2');
  await expect(page.locator('.field-error')).toBeVisible();
  await captureScreen('shop-unknown');

  await checkCode(page, code);
  await expect(page.locator('button[value=redeem]')).toBeVisible();
  await captureScreen('shop-valid');

  await page.locator('button[value=redeem]').click();
  await expect(page.locator('button[value=redeem]')).toBeHidden();
  await captureScreen('shop-redeemed');

  await page.locator('button[value=pause]').click();
  await checkCode(page, code);
  await expect(page.locator('.result.danger')).toBeVisible();
  await captureScreen('shop-used');

  await revokeShopLink({ client: creator.client, path });
  await page.goto(`${link.url}?lang=${locale}`);
  await captureScreen('shop-revoked');
});
