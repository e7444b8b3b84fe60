import { writeFloodReport } from '../support/posting';
import { expect, test } from '../support/screenshots';

test('private zones', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await app.pressTab(app.t('tabs.Me'));
  await app.pressButton(app.t('settings.title'));
  await app.pressButton(app.t('privateZones.title'));
  await expect(app.getText(app.t('privateZones.emptyTitle'))).toBeVisible();
  await captureScreen('zones-empty');

  await app.pressButton(app.t('privateZones.add'));
  await expect(app.getText(app.t('privateZones.dragHint'))).toBeVisible();
  await captureScreen('zones-editor');

  await app.pressButton(app.t('privateZones.save'));
  await expect(app.getButton(app.t('privateZones.defaultName'))).toBeVisible();
  await captureScreen('zones-list');

  await app.restart();
  await writeFloodReport(app, 'ankle');
  await app.pressButton(app.t('posting.post'));
  await expect(app.getButton(app.t('posting.postAnyway'))).toBeVisible();
  await captureScreen('zones-question');
});
