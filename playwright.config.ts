import { execFileSync } from 'node:child_process';
import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

const EXPORT_URL = 'http://localhost:8082';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'])
    .toString()
    .trim();

const SIZES = { 390: { width: 390, height: 844 }, 360: { width: 360, height: 640 } };

const screenshotProjects: PlaywrightTestConfig['projects'] = (['light', 'dark'] as const).flatMap(
  (colorScheme) =>
    ['en', 'vi'].flatMap((locale) =>
      Object.entries(SIZES).map(([width, viewport]) => ({
        name: `${colorScheme}-${locale}-${width}`,
        testDir: '__tests__/screenshots',
        timeout: 240_000,
        metadata: { hasBasemap: true },
        use: {
          colorScheme,
          locale,
          viewport,
          deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1.5),
        },
      })),
    ),
);

export default defineConfig({
  outputDir: 'artifacts/test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL ?? EXPORT_URL,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath, args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'e2e', testDir: '__tests__/e2e', use: { viewport: SIZES[390], locale: 'en' } },
    ...screenshotProjects,
  ],
  // `PREVIEW_URL` names a running bundler, which saves the export while writing a test.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: 'npm run preview', url: EXPORT_URL, timeout: 600_000 },
});
