import { randomUUID } from 'node:crypto';
import { DEFAULT_POSITION } from '../../dev/fakes/FakeDevice';
import {
  createCommunity,
  createFollow,
  joinCommunity,
  listFollows,
} from '../../src/services/api/generated';
import { expect, test } from '../support/e2e';
import { moveNorth } from '../support/positions';

const PIN_TITLE = 'Lê Lợi is under water';

function getShownNotifications({ page }) {
  return page.evaluate(() => window.quanhControls.push.state.getState().messages);
}

function followHome({ client }) {
  const { lat, lng } = DEFAULT_POSITION;
  const body = { id: randomUUID(), label: 'Home', lat, lng, radiusM: 1000, categories: [] };
  return createFollow({ client, body });
}

/** Makes the next start of the app one from a tap on a notification. */
function launchFromNotification({ page }, target) {
  return page.addInitScript((launchTarget) => {
    Object.defineProperty(window, 'quanhControls', {
      configurable: true,
      set(controls) {
        controls.push.openNotification(launchTarget);
        Object.defineProperty(window, 'quanhControls', { value: controls });
      },
    });
  }, target);
}

async function openHomeEditor(app, session) {
  await followHome(session);
  await app.open({ session });
  await app.pressTab('Following');
  await app.pressButton(/^Home/);
  await app.pressButton('Edit area');
}

async function openCommunities(app) {
  await app.pressTab('Following');
  await app.pressTab('Communities');
}

test('acceptance 8: a pin in a followed 1 km area sends a push that opens Pin detail', async ({
  app,
  api,
}) => {
  await app.open({ session: await api.createSession() });
  await app.pressTab('Following');
  await app.pressButton('Follow an area');
  await app.fillField('Name', 'Home');
  await app.pressButton('Follow this area');
  await app.pressButton('Turn on notifications');
  await expect(app.getText('Within 1 km')).toBeVisible();
  await app.page.waitForFunction(() => window.quanhControls.push.state.getState().token);

  await api.createPin(await api.createSession(), { lat: moveNorth(600).lat });

  await expect
    .poll(() => getShownNotifications(app), { timeout: 60_000 })
    .toMatchObject([{ title: 'Flooding · Home', body: PIN_TITLE }]);
  const [message] = await getShownNotifications(app);
  await app.page.evaluate((target) => window.quanhControls.push.openNotification(target), message);
  await expect(app.page.getByRole('heading', { name: PIN_TITLE })).toBeVisible();
});

test('a notification tapped from a cold start opens Pin detail once', async ({ app, api }) => {
  const pin = await api.createPin(await api.createSession());
  await launchFromNotification(app, { notificationId: randomUUID(), pinId: pin.id });

  await app.open({ session: await api.createSession() });

  const headings = app.page.getByRole('heading', { name: PIN_TITLE, includeHidden: true });
  await expect(headings).toBeVisible();
  await expect(headings).toHaveCount(1);
});

test('opening a notification in the inbox marks it as read', async ({ app, api }) => {
  const session = await api.createSession();
  await followHome(session);
  await app.open({ session });
  await app.pressButton('Inbox');
  await api.createPin(await api.createSession());

  await app.pressButton(/^Unread · Flooding · Home/);

  await expect(app.page.getByText("You're all caught up")).toBeAttached();
});

test('editing an area saves its centre, name and categories', async ({ app, api }) => {
  const session = await api.createSession();
  await openHomeEditor(app, session);

  await expect.poll(() => app.getMapFeatures('area')).not.toEqual([]);
  await app.page.waitForFunction(() => !window.quanhMaps.at(-1).isMoving());
  await app.fillField('Name', 'Grandma');
  await app.page.getByRole('checkbox', { name: 'Flooding' }).last().click();
  await app.panMap({ lat: 10.78, lng: 106.69 });
  await app.pressButton('Save');
  await app.pressButton('Not now');

  await expect(app.page.getByRole('heading', { name: 'Grandma' })).toBeVisible();
  expect((await listFollows({ client: session.client })).data.items).toMatchObject([
    { lat: expect.closeTo(10.78, 4), lng: expect.closeTo(106.69, 4), categories: ['flooding'] },
  ]);
});

test('a deleted area leaves the Following tab', async ({ app, api }) => {
  const session = await api.createSession();
  await openHomeEditor(app, session);

  await app.pressButton('Stop following');
  await expect(app.getText('Stop following “Home”?')).toBeVisible();
  await app.pressButton('Stop following');

  await expect(app.getText('Keep an eye on your streets')).toBeVisible();
});

test('a created community opens with its founder as a member', async ({ app, api }) => {
  await app.open({ session: await api.createSession() });
  await openCommunities(app);
  await app.pressButton('Start a community');
  await app.fillField('Name', 'Sunday cyclists');

  await app.pressButton('Create community');

  await expect(app.page.getByRole('heading', { name: 'Sunday cyclists' })).toBeVisible();
  await expect(app.getButton('Drop a pin for this community')).toBeVisible();
});

test('a user finds a community, reads its feed and joins it', async ({ app, api }) => {
  const founder = await api.createSession();
  const body = { id: randomUUID(), name: 'Canh ngập', kind: 'interest' };
  await createCommunity({ client: founder.client, body });
  await api.createPin(founder, { communityId: body.id });
  await app.open({ session: await api.createSession() });
  await openCommunities(app);
  await app.fillField('Search communities', 'canh ngap');
  await app.pressButton(/Canh ngập/);
  await expect(app.getText(PIN_TITLE)).toBeVisible();

  await app.pressButton('Join this community');

  await expect(app.getText('2 members')).toBeVisible();
  await expect(app.getButton('Drop a pin for this community')).toBeVisible();
});

test('a member who leaves a community is offered to join it again', async ({ app, api }) => {
  const body = { id: randomUUID(), name: 'Canh ngập', kind: 'interest' };
  await createCommunity({ client: (await api.createSession()).client, body });
  const session = await api.createSession();
  await joinCommunity({ client: session.client, path: { id: body.id } });
  await app.open({ session });
  await openCommunities(app);
  await app.pressButton(/Canh ngập Interest/);

  await app.pressButton('More');
  await app.pressButton('Leave community');

  await expect(app.getButton('Join this community')).toBeVisible();
});

test('the export holds the data that the screen shows', async ({ app, api }) => {
  const session = await api.createSession();
  await api.createPin(session);
  await app.open({ session });
  await app.pressTab(/Me$/);
  await app.pressButton('Settings');
  await app.pressButton('What Quanh stores about me');
  await app.pressButton(/^Pins/);
  await expect(app.getText(PIN_TITLE)).toBeVisible();

  await app.pressButton('Export as JSON');

  await expect.poll(() => app.getSystemCalls()).toMatchObject([{ method: 'shareJsonFile' }]);
  const [{ argument }] = await app.getSystemCalls();
  const pins = JSON.parse(argument).sections.find(({ key }) => key === 'pins');
  expect(pins.items).toMatchObject([{ title: PIN_TITLE }]);
});
