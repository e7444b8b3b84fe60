import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { defineConfig, type Project } from '@playwright/test';

const EXPORT_URL = 'http://localhost:8082';
/** Each worker's API opens up to 17 of the 100 connections that PostgreSQL allows by default. */
const MAX_WORKER_COUNT = 4;

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'])
    .toString()
    .trim();

/** `insets` are the heights of the status bar and the home bar. */
const PHONES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  medium: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

interface Variant {
  colorScheme: 'light' | 'dark';
  locale: string;
  phone: typeof PHONES.medium;
  textScale?: number;
}

const VARIANTS: Variant[] = [
  ...[PHONES.medium, PHONES.small].flatMap((phone) =>
    (['light', 'dark'] as const).flatMap((colorScheme) =>
      ['en', 'vi'].map((locale) => ({ colorScheme, locale, phone })),
    ),
  ),
  { colorScheme: 'dark', locale: 'en', phone: PHONES.large },
  { colorScheme: 'light', locale: 'vi', phone: PHONES.small, textScale: 1.3 },
];

function createScreenshotProject({ colorScheme, locale, phone, textScale }: Variant): Project {
  const { viewport, insets } = phone;
  return {
    name: `${colorScheme}-${locale}-${viewport.width}${textScale ? '-large-text' : ''}`,
    testDir: '__tests__/screenshots',
    timeout: 240_000,
    metadata: { hasBasemap: true, insets, textScale },
    use: {
      colorScheme,
      locale,
      viewport,
      deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1.5),
    },
  };
}

export default defineConfig({
  outputDir: 'artifacts/test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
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
    {
      name: 'e2e',
      testDir: '__tests__/e2e',
      use: { viewport: PHONES.medium.viewport, locale: 'en' },
    },
    ...VARIANTS.map(createScreenshotProject),
  ],
  // `PREVIEW_URL` names a running bundler, which saves the export while writing a test.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: 'npm run preview', url: EXPORT_URL, timeout: 600_000 },
});
