import { expect } from '@playwright/test';

const SERVER_ERROR = {
  status: 500,
  headers: { 'access-control-allow-origin': '*' },
  json: { status: 500, code: 'internal_error' },
};

/** Leaves the requests for `pathname` pending until the returned function fails them. */
export async function delayRequests(page, pathname) {
  let resolveFailure;
  const failure = new Promise((resolve) => (resolveFailure = resolve));
  await page.route(
    (url) => url.pathname === pathname,
    async (route) => {
      await failure;
      await route.fulfill(SERVER_ERROR);
    },
  );
  return resolveFailure;
}

export function expectSkeleton(app) {
  return expect(app.page.getByLabel(app.t('common.loading')).last()).toBeVisible();
}
