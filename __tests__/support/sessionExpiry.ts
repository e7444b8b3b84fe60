import { expect } from '@playwright/test';
import { signOut } from '../../src/services/api/generated';

/** From a screen with a retry button: revokes `session`, retries, and declines to sign in again. */
export async function expireSessionOnRetry(app, { client }) {
  await signOut({ client });
  await app.page.unrouteAll();
  await app.pressButton(app.t('common.retry'));
  const toast = app.getText(app.t('errors.unauthenticated'));
  await expect(toast).toBeVisible();
  await expect(toast).not.toBeInViewport();
  await app.pressButton(app.t('common.back'));
  await expect(app.getButton(app.t('common.signIn'))).toBeInViewport();
}
