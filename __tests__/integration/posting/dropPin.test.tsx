import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { addHours } from 'date-fns';
import { Button } from 'react-native';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeDevice';
import { privateZoneStore } from '../../../src/stores/privateZoneStore';
import { advanceTime, pressButton } from '../../support/interactions';
import { moveNorth } from '../../support/positions';
import { createProblem, TEST_USER } from '../../support/renderWithApp';
import { createPostedPin, renderPosting } from './renderPosting';

function writePin(category = 'Food', title = 'New bánh mì cart') {
  fireEvent.press(screen.getByText(category));
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

it('shows the length error at the title and sends nothing', async () => {
  const app = await renderPosting('DropPin');
  writePin('Food', ' ab ');
  await pressButton('Post pin');
  expect(screen.getByText('At least 3 characters')).toBeOnTheScreen();
  expect(app.listBodies('POST /pins')).toEqual([]);
});

it('posts at the point where the form was opened, with the current fix', async () => {
  const app = await renderPosting('DropPin');
  writePin();
  await app.setDevice({ position: moveNorth(400) });
  await pressButton('Post pin');
  expect(app.listBodies('POST /pins')).toMatchObject([
    { lat: 10.7745, devicePosition: moveNorth(400) },
  ]);
});

it('tags the community that the route names', async () => {
  const app = await renderPosting('DropPin', { params: { communityId: 'community-1' } });
  writePin();
  await pressButton('Post pin');
  expect(app.listBodies('POST /pins')).toMatchObject([{ communityId: 'community-1' }]);
});

it('clears a suggested title when the category changes', async () => {
  await renderPosting('DropPin');
  fireEvent.press(screen.getByText('Traffic'));
  fireEvent.press(screen.getByText('Road closed'));
  fireEvent.press(screen.getByText('Food'));
  await advanceTime(100);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

describe('after 10 s without a fix', () => {
  async function renderWithoutFix() {
    const app = await renderPosting('DropPin', { device: { position: null } });
    writePin();
    await advanceTime(10_000);
    return app;
  }

  it('requests the position again on "Try again"', async () => {
    await renderWithoutFix();
    await pressButton('Try again');
    expect(screen.getByText('Finding you…')).toBeOnTheScreen();
  });

  it('posts what was written once a fix arrives, without a retry', async () => {
    const app = await renderWithoutFix();
    await app.setDevice({ position: DEFAULT_POSITION });
    await advanceTime(100);
    await pressButton('Post pin');
    expect(app.listBodies('POST /pins')).toMatchObject([{ title: 'New bánh mì cart' }]);
  });
});

describe('with a start time 5 hours ahead', () => {
  function DateTimePicker({ label, onChange }) {
    return <Button title={label} onPress={() => onChange(addHours(Date.now(), 5))} />;
  }

  async function writeTrafficPin() {
    await renderPosting('DropPin', { DateTimePicker });
    writePin('Traffic');
    await pressButton('Time');
    await pressButton(/^Starts$/i);
  }

  it('names the time in the footer of a pin that expires earlier', async () => {
    await writeTrafficPin();
    expect(screen.getByText('Check the start time')).toBeOnTheScreen();
  });

  it('clears the error when the category changes to one that allows the time', async () => {
    await writeTrafficPin();
    fireEvent.press(screen.getByText('Event'));
    await advanceTime(100);
    expect(screen.queryByText('Check the start time')).toBeNull();
  });
});

it('returns to the map and posts later when the connection carries no traffic', async () => {
  const createPin = jest
    .fn(({ body }) => createPostedPin(body))
    .mockImplementationOnce(
      () =>
        new Promise((_resolve, reject) =>
          setTimeout(() => reject(new AxiosError('timeout', AxiosError.ECONNABORTED)), 10_000),
        ),
    );
  const app = await renderPosting('DropPin', { routes: { 'POST /pins': createPin } });
  writePin();
  await pressButton('Post pin');
  await advanceTime(3000);
  expect(screen.getByText('Map tab')).toBeOnTheScreen();
  expect(app.listDrafts()).toHaveLength(1);

  await advanceTime(10_000);
  expect(app.listDrafts()).toEqual([]);
});

it('keeps a refused pin in the form and in the drafts, with the reason', async () => {
  const app = await renderPosting('DropPin', {
    routes: { 'POST /pins': () => Promise.reject(createProblem(429, 'rate_limited')) },
  });
  writePin();
  await pressButton('Post pin');
  expect(
    screen.getByText("That's a lot at once. Please try again a little later."),
  ).toBeOnTheScreen();
  expect(app.listDrafts()).toMatchObject([
    { title: 'New bánh mì cart', refusal: { code: 'rate_limited' } },
  ]);
});

it('asks before posting inside a private zone', async () => {
  const app = await renderPosting('DropPin');
  app.stores
    .get(privateZoneStore, TEST_USER.id)
    .getState()
    .saveZone({ id: 'zone-1', name: 'Home', center: DEFAULT_POSITION, radiusM: 250 });
  writePin();
  await pressButton('Post pin');
  expect(screen.getByText('Post inside your private zone?')).toBeOnTheScreen();
  expect(app.listBodies('POST /pins')).toEqual([]);
});

it('asks before closing a form with text', async () => {
  await renderPosting('DropPin');
  writePin();
  await advanceTime(100);
  await pressButton('Close');
  expect(screen.getByText('Discard what you wrote?')).toBeOnTheScreen();
});

it('tags the community that the user chooses', async () => {
  const app = await renderPosting('DropPin', {
    routes: { 'GET /communities': () => ({ items: [{ id: 'community-2', name: 'Quận 1' }] }) },
  });
  writePin();
  await pressButton('Community');
  await pressButton('Quận 1');
  await pressButton('Post pin');
  expect(app.listBodies('POST /pins')).toMatchObject([{ communityId: 'community-2' }]);
});

it.each([
  ['Flooding', 1],
  ['Food', 0],
])("for %s, shows %i notice of the user's own pin nearby", async (category, expectedCount) => {
  await renderPosting('DropPin', {
    routes: { 'GET .*duplicate.*': () => ({ items: [createPostedPin({ isMine: true })] }) },
  });
  writePin(category);
  await advanceTime(100);
  expect(screen.queryAllByText('Already on the map nearby')).toHaveLength(expectedCount);
});
