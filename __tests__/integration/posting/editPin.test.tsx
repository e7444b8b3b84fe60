import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../support/interactions';
import { createPostedPin, renderPosting } from './renderPosting';

function renderEditPin(fields, options = {}) {
  const pin = createPostedPin(fields);
  return renderPosting('EditPin', {
    params: { pinId: 'pin-1' },
    routes: { 'GET /pins/pin-1': () => pin },
    ...options,
  });
}

async function saveTitle(title) {
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(10_000);
}

it('offers no category, point or time after the first confirmation', async () => {
  await renderEditPin({ confirmCount: 1 });
  await screen.findByLabelText('Title');
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Move|Time)$/ })).toBeNull();
});

it('saves a new title without a fix and keeps the photo', async () => {
  const app = await renderEditPin(
    { photoId: 'photo-1', photoUrl: 'https://api.quanh.test/photos/photo-1' },
    { device: { position: null } },
  );
  await saveTitle('Water is going down');
  expect(app.listBodies('PATCH /pins/pin-1')[0]).toEqual({
    category: 'flooding',
    title: 'Water is going down',
    body: '',
    eventAt: null,
    photoId: 'photo-1',
  });
});

it('replaces a line break in the title with a space', async () => {
  const app = await renderEditPin();
  await saveTitle('Water is\ngoing down');
  expect(app.listBodies('PATCH /pins/pin-1')[0].title).toBe('Water is going down');
});

it('removes the photo on request', async () => {
  const app = await renderEditPin({
    photoId: 'photo-1',
    photoUrl: 'https://api.quanh.test/photos/photo-1',
  });
  await pressButton('Remove photo');
  await saveTitle('Water is going down');
  expect(app.listBodies('PATCH /pins/pin-1')[0].photoId).toBeNull();
});

it('keeps a photo that was attached while the form was open', async () => {
  const getPin = jest.fn(() => createPostedPin());
  const app = await renderEditPin({}, { routes: { 'GET /pins/pin-1': getPin } });
  getPin.mockReturnValue(createPostedPin({ photoId: 'photo-1' }));
  await act(() => app.queryClient.invalidateQueries({ queryKey: [{ _id: 'getPin' }] }));
  await advanceTime(100);
  await saveTitle('Water is going down');
  expect(app.listBodies('PATCH /pins/pin-1')[0].photoId).toBe('photo-1');
});

it('keeps the text and shows the reason when the save fails', async () => {
  await renderEditPin();
  await saveTitle('Water is going down');
  expect(
    screen.getByText('This needs a connection. Check your signal and try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water is going down');
});
