import { expect, type Page } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';

/** Drives the preview as a user and their phone would. */
export class AppDriver {
  /** Translates into the project's language, for tests that run in both. */
  readonly t;

  constructor(
    readonly page: Page,
    private readonly options: {
      apiUrl: string;
      hasBasemap: boolean;
      textScale?: number;
      locale: 'en' | 'vi';
    },
  ) {
    this.t = createI18n(options.locale).t;
  }

  /** Starts the app, once per test. `restart` keeps what the app and the device have stored. */
  async open({ session = undefined, device = {}, preferences = {}, path = '/' } = {}) {
    await this.page.addInitScript((options) => (window.quanhOptions = options), {
      ...this.options,
      device,
      session: session && { token: session.token, user: session.user },
      preferences: { isOnboarded: true, locale: this.options.locale, ...preferences },
    });
    await this.restart(path);
  }

  async restart(path = '/') {
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.quanhControls);
  }

  /** Takes `position`, `locationAccess` and `isConnected`. */
  async setDevice(state) {
    await this.page.evaluate(
      (changes) => window.quanhControls.device.state.setState(changes),
      state,
    );
  }

  getSystemCalls() {
    return this.page.evaluate(() => window.quanhControls.system.calls.getState());
  }

  /** Screens under the top one stay in the page, so this skips hidden matches. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getButton(name) {
    return this.page.getByRole('button', { name }).last();
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async pressTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillField(name, text) {
    await this.page.getByRole('textbox', { name }).fill(text);
  }

  async toggleSheetHeight() {
    await this.pressButton(this.t('map.resizeSheet'));
  }

  /** The properties of the features that the top map draws from the source `sourceId`. */
  getMapFeatures(sourceId) {
    return this.page.evaluate((id) => {
      const features = window.quanhMaps?.at(-1)?.queryRenderedFeatures() ?? [];
      const properties = features
        .filter(({ source }) => source === id)
        .map((feature) => JSON.stringify(feature.properties));
      return [...new Set(properties)].map((json) => JSON.parse(json));
    }, sourceId);
  }

  /** Moves the top map, as a drag would. */
  async panMap(center, zoom = undefined) {
    await this.page.waitForFunction(() => window.quanhMaps?.length);
    await this.page.evaluate((camera) => void window.quanhMaps.at(-1).jumpTo(camera), {
      center,
      ...(zoom && { zoom }),
    });
  }

  /** Waits for a feature of the source `sourceId` at `point`, then taps it. */
  async pressMapFeature(sourceId, point) {
    const findPixel = () =>
      this.page.evaluate(
        ([id, { lat, lng }]) => {
          const map = window.quanhMaps?.at(-1);
          if (!map || map.isMoving()) return null;
          const pixel = map.project({ lat, lng });
          const { left, top } = map.getContainer().getBoundingClientRect();
          const isDrawn = map.queryRenderedFeatures(pixel).some(({ source }) => source === id);
          return isDrawn ? { x: left + pixel.x, y: top + pixel.y } : null;
        },
        [sourceId, point],
      );
    let pixel;
    await expect.poll(async () => (pixel = await findPixel())).not.toBeNull();
    await this.page.mouse.click(pixel.x, pixel.y);
  }
}
