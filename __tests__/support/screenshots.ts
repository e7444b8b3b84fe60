import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from './e2e';

/** Runs in the page. True once pictures and maps have loaded and no dialog is fading in. */
function isScreenSettled() {
  const dialogTitles = [...document.querySelectorAll('[aria-modal] [role=heading]')];
  const isTranslucent = (element) =>
    element !== null &&
    (getComputedStyle(element).opacity !== '1' || isTranslucent(element.parentElement));
  return (
    !dialogTitles.some(isTranslucent) &&
    [...document.images].every((image) => image.complete) &&
    (window.quanhMaps ?? []).every(
      (map) => !map.getContainer().offsetParent || (map.loaded() && !map.isMoving()),
    )
  );
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], runOnly: ['wcag2a', 'wcag2aa'] })
    // These concern a web page's document and keyboard focus, which a phone app does not have.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable', 'document-title'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(-160)} ${node.failureSummary}`),
    );
}

/** The end-to-end `test` on the seeded city, with `captureScreen(name)`. */
export const test = base.extend({
  api: async ({ api }, use) => {
    await api.reset({ isSeeded: true });
    await use(api);
  },
  captureScreen: async ({ page }, use, { project }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: project.metadata.insets,
    });
    await use(async (name) => {
      await page.waitForFunction(isScreenSettled);
      expect.soft(await findSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
      await page.screenshot({ path: `artifacts/screenshots/${project.name}/${name}.png` });
    });
  },
});

export { expect };
