import { getExploredCells } from '../../src/services/api/generated';
import { expect, test } from '../support/e2e';
import { moveNorth } from '../support/positions';
import { openFromMeTab } from '../support/studio';

/** Polls whether the fog of the top map covers `point`. The value is null while it is out of view. */
function expectFogAt(app, point) {
  return expect.poll(() =>
    app.page.evaluate(({ lat, lng }) => {
      const map = window.quanhMaps.at(-1);
      if (!map.loaded() || !map.getBounds().contains({ lat, lng })) return null;
      const features = map.queryRenderedFeatures(map.project({ lat, lng }));
      return features.some(({ properties }) => properties.kind === 'fog');
    }, point),
  );
}

test('walking into a cell lifts its fog', async ({ app, api }) => {
  await app.open({ session: await api.createSession() });
  await openFromMeTab(app, 'exploration.title');
  await expectFogAt(app, moveNorth(400)).toBe(true);

  await app.setDevice({ position: moveNorth(400) });

  await expect(app.getText('2 XP · 48 to level 2')).toBeVisible();
  await expectFogAt(app, moveNorth(400)).toBe(false);
});

test('the map follows a device that leaves its view', async ({ app, api }) => {
  await app.open({ session: await api.createSession() });
  await openFromMeTab(app, 'exploration.title');
  await expectFogAt(app, moveNorth(400)).toBe(true);

  await app.setDevice({ position: moveNorth(5000) });

  await expectFogAt(app, moveNorth(5000)).toBe(false);
});

test('erasing the history removes the explored cells', async ({ app, api }) => {
  const { client, ...session } = await api.createSession();
  await app.open({ session });
  await openFromMeTab(app, 'exploration.title');
  await app.toggleSheetHeight();

  await app.pressButton('Erase my exploration history');
  await app.pressButton('Erase history');

  await expect(app.getText(/^0\skm²$/)).toBeVisible();
  expect((await getExploredCells({ client })).data.cellIds).toEqual([]);
});
