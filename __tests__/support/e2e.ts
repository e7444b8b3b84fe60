import { test as base, expect } from '@playwright/test';
import { ApiDriver } from './ApiDriver';
import { startApiServer } from './apiServer';
import { AppDriver } from './AppDriver';

/** Playwright's `test`, with an `api` on an empty database and an `app` that is not yet open. */
export const test = base.extend({
  apiServer: [
    async ({ browserName: _browserName }, use) => {
      const server = await startApiServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  api: async ({ apiServer }, use) => {
    const api = new ApiDriver(apiServer.url);
    await api.reset({ isSeeded: false });
    await use(api);
  },
  app: async ({ page, api, locale }, use, { project }) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await use(
      new AppDriver(page, {
        apiUrl: api.url,
        hasBasemap: project.metadata.hasBasemap === true,
        textScale: project.metadata.textScale,
        locale,
      }),
    );
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
