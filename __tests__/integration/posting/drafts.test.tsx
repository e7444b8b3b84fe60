import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDraft, DRAFT_PHOTO } from '../../support/drafts';
import { advanceTime, pressButton } from '../../support/interactions';
import { moveNorth } from '../../support/positions';
import { createProblem, TEST_USER } from '../../support/renderWithApp';
import { createPostedPin, renderPosting } from './renderPosting';

const OFFLINE = { isConnected: false };

it('sends the fix at the time of reconnecting', async () => {
  const app = await renderPosting('Drafts', { drafts: [createDraft()], device: OFFLINE });
  await app.setDevice({ position: moveNorth(900), isConnected: true });
  await advanceTime(100);
  expect(app.listBodies('POST /pins')).toMatchObject([
    { id: 'draft-1', lat: 10.7745, devicePosition: moveNorth(900) },
  ]);
});

it('posts a flood draft of 31 minutes only after "Still true?" is answered', async () => {
  const app = await renderPosting('Drafts', {
    drafts: [createDraft({ savedAt: Date.now() - 31 * 60_000 })],
  });
  expect(screen.getByText(/You wrote “Street is flooded” 31 min ago/)).toBeOnTheScreen();
  expect(app.listBodies('POST /pins')).toEqual([]);

  fireEvent.press(screen.getAllByRole('button', { name: 'Yes, post it' }).at(-1));
  await screen.findByText('Nothing waiting');
  expect(app.listBodies('POST /pins')).toHaveLength(1);
});

it('sends a refused draft again on request', async () => {
  await renderPosting('Drafts', {
    drafts: [createDraft({ refusal: { code: 'rate_limited', fields: [] } })],
  });
  fireEvent.press(screen.getByRole('button', { name: 'Send again' }));
  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

it("does not post a draft under another account's session", async () => {
  const app = await renderPosting('Drafts', { drafts: [createDraft()], device: OFFLINE });
  act(() =>
    app.sessionStore
      .getState()
      .startSession({ token: 'token-2', user: { ...TEST_USER, id: 'user-2' } }),
  );
  await app.setDevice({ isConnected: true });
  await advanceTime(100);
  expect(app.listBodies('POST /pins')).toEqual([]);
});

it('posts a draft after its account signs in again', async () => {
  const app = await renderPosting('Drafts', { drafts: [createDraft()], device: OFFLINE });
  act(() => app.sessionStore.getState().endSession({ isExpired: true }));
  await app.setDevice({ isConnected: true });
  act(() => app.sessionStore.getState().startSession({ token: 'token-2', user: TEST_USER }));
  await advanceTime(100);
  expect(app.listBodies('POST /pins')).toHaveLength(1);
});

it('applies the edit of a draft that the server had already committed', async () => {
  const app = await renderPosting('Drafts', {
    drafts: [createDraft({ title: 'Water is rising', floodDepth: 'seat', isEdited: true })],
    routes: {
      'POST /pins': () => createPostedPin(),
      'PATCH /pins/draft-1': ({ body }) => createPostedPin(body),
    },
  });
  expect(app.listBodies('PATCH /pins/draft-1')).toMatchObject([
    { title: 'Water is rising', floodDepth: 'seat' },
  ]);
});

it('deletes the photo file of a posted draft', async () => {
  const photos = { getUri: ({ uri }) => uri, deletePhoto: jest.fn() };
  await renderPosting('Drafts', {
    drafts: [createDraft({ photo: DRAFT_PHOTO, photoId: 'photo-1' })],
    photos,
  });
  expect(photos.deletePhoto).toHaveBeenCalledWith(DRAFT_PHOTO);
});

it('does not post a draft while the discard dialog is open', async () => {
  const app = await renderPosting('Drafts', { drafts: [createDraft()], device: OFFLINE });
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  await app.setDevice({ isConnected: true });
  await advanceTime(100);
  expect(app.listBodies('POST /pins')).toEqual([]);
});

it('deletes the pin of a draft that was discarded offline, on reconnecting', async () => {
  const app = await renderPosting('Drafts', {
    drafts: [createDraft()],
    device: OFFLINE,
    routes: { 'DELETE /pins/draft-1': () => undefined },
  });
  await pressButton('Discard');
  await pressButton('Discard');
  await app.setDevice({ isConnected: true });
  await advanceTime(100);
  expect(app.listBodies('DELETE /pins/draft-1')).toHaveLength(1);
});

describe('after a failed photo upload', () => {
  function renderFailedUpload(storedPin) {
    const postPhoto = jest
      .fn(() => ({ id: 'photo-1' }))
      .mockRejectedValueOnce(createProblem(503, 'service_unavailable'));
    return renderPosting('Drafts', {
      drafts: [createDraft({ photo: DRAFT_PHOTO })],
      photos: {
        getUri: ({ uri }) => uri,
        createUploadPart: async () => new Blob([]),
        deletePhoto: jest.fn(),
      },
      routes: {
        'POST /photos': postPhoto,
        'GET /pins/draft-1': () => storedPin,
        'PATCH /pins/draft-1': ({ body }) => createPostedPin(body),
      },
    });
  }

  it('says that the photo will follow', async () => {
    await renderFailedUpload(createPostedPin());
    expect(screen.getByText(/is on the map. The photo will follow./)).toBeOnTheScreen();
  });

  it('attaches the photo to the posted pin', async () => {
    const app = await renderFailedUpload(createPostedPin());
    await advanceTime(2000);
    expect(app.listBodies('PATCH /pins/draft-1')).toEqual([{ photoId: 'photo-1' }]);
  });

  it('keeps a photo that the author has attached since', async () => {
    const app = await renderFailedUpload(createPostedPin({ photoId: 'photo-2' }));
    await advanceTime(2000);
    expect(app.listBodies('PATCH /pins/draft-1')).toEqual([]);
  });
});
