import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useLocaleSync } from '../../../src/hooks/account/useLocaleSync';
import { draftStore } from '../../../src/stores/draftStore';
import { preferencesStore } from '../../../src/stores/preferencesStore';
import { createProblem, createTestRuntime, createWrapper } from '../../support/renderWithApp';
import {
  ACCOUNT_USER,
  fillField,
  findRequests,
  flushUpdates,
  pressButton,
  renderAccountScreens,
} from './renderAccountScreens';

const ACCOUNT_KEY = 'account/user-1/drafts';

function createSignedInRuntime(routes = {}, fields = {}) {
  const runtime = createTestRuntime({ user: { ...ACCOUNT_USER, ...fields }, routes });
  runtime.services.storage.setItem(ACCOUNT_KEY, '{"state":{},"version":1}');
  return runtime;
}

function applyChanges({ body }) {
  return { ...ACCOUNT_USER, ...body };
}

async function toggleSwitch(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', true);
  await flushUpdates();
}

async function confirmDeletion() {
  fillField('Type DELETE to confirm', 'delete');
  await pressButton('Delete my account');
}

describe('the Me tab', () => {
  it('shows the XP that the next level needs', async () => {
    await renderAccountScreens(createSignedInRuntime({}, { xp: 12 }));

    expect(screen.getByText('38 XP to level 2')).toBeOnTheScreen();
  });

  it.each([
    ['moderator', 1],
    ['user', 0],
  ])('gives the role %s %i moderation rows', async (role, expectedCount) => {
    await renderAccountScreens(createSignedInRuntime({}, { role }));

    expect(screen.queryAllByText('Moderation queue')).toHaveLength(expectedCount);
  });

  it('tells a suspended user', async () => {
    await renderAccountScreens(createSignedInRuntime({}, { isSuspended: true }));

    expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  it('shows the saved name on the Me tab', async () => {
    await renderAccountScreens(createSignedInRuntime({ 'PATCH /me': applyChanges }), {
      name: 'EditProfile',
    });

    fillField('Display name', 'Anh Minh');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Anh Minh' })).toBeOnTheScreen();
  });

  it('removes the avatar with a null photo id', async () => {
    const runtime = createSignedInRuntime(
      { 'PATCH /me': applyChanges },
      { avatarUrl: 'https://api.quanh.test/photos/1' },
    );
    await renderAccountScreens(runtime, { name: 'EditProfile' });

    await pressButton('Remove');
    await pressButton('Save');

    expect(findRequests(runtime, 'PATCH /me')[0].body).toEqual({
      displayName: 'Minh Anh',
      avatarPhotoId: null,
    });
  });
});

describe('Settings', () => {
  it('saves Invisible mode', async () => {
    const runtime = createSignedInRuntime({ 'PATCH /me': applyChanges });
    await renderAccountScreens(runtime, { name: 'Settings' });

    await toggleSwitch('Invisible mode');

    expect(runtime.sessionStore.getState().session.user.invisible).toBe(true);
  });

  it('turns the switch back when Invisible mode is refused', async () => {
    const runtime = createSignedInRuntime({
      'PATCH /me': () => Promise.reject(createProblem(429, 'rate_limited')),
    });
    await renderAccountScreens(runtime, { name: 'Settings' });

    await toggleSwitch('Invisible mode');

    // `toBeChecked` does not recognize the host component of Android's Switch.
    expect(screen.UNSAFE_getByProps({ accessibilityLabel: 'Invisible mode' }).props.value).toBe(
      false,
    );
  });

  it("sends the app's language to the account once", async () => {
    const runtime = createSignedInRuntime({ 'PATCH /me': applyChanges });
    runtime.stores.get(preferencesStore).setState({ locale: 'vi' });

    renderHook(useLocaleSync, { wrapper: createWrapper(runtime) });
    await flushUpdates();

    expect(findRequests(runtime, 'PATCH /me').map(({ body }) => body)).toEqual([{ locale: 'vi' }]);
  });
});

describe('Delete account', () => {
  const ROUTE = { name: 'DeleteAccount' };

  it('is disabled until the word is typed', async () => {
    await renderAccountScreens(createSignedInRuntime(), ROUTE);

    fillField('Type DELETE to confirm', 'DEL');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('asks the server to delete the content when that option is on', async () => {
    const runtime = createSignedInRuntime({ 'DELETE /me': () => undefined });
    await renderAccountScreens(runtime, ROUTE);

    await toggleSwitch('Also delete everything I posted');
    await confirmDeletion();

    expect(findRequests(runtime, 'DELETE /me')[0].url).toBe(
      'https://api.quanh.test/me?deleteContent=true',
    );
  });

  it('erases what the phone stores for the account', async () => {
    const runtime = createSignedInRuntime({ 'DELETE /me': () => undefined });
    await renderAccountScreens(runtime, ROUTE);

    await confirmDeletion();

    expect(runtime.services.storage.getAllKeys()).not.toContain(ACCOUNT_KEY);
  });

  it('deletes the photo files of drafts', async () => {
    const runtime = createSignedInRuntime({ 'DELETE /me': () => undefined });
    const photo = { uri: 'file:///drafts/flood.jpg', width: 1600, height: 1200 };
    runtime.services.photos = { deletePhoto: jest.fn() };
    runtime.stores.get(draftStore, 'user-1').setState({ drafts: [{ id: 'draft-1', photo }] });
    await renderAccountScreens(runtime, ROUTE);

    await confirmDeletion();

    expect(runtime.services.photos.deletePhoto).toHaveBeenCalledWith(photo);
  });

  it('keeps the session when the request fails', async () => {
    const runtime = createSignedInRuntime();
    await renderAccountScreens(runtime, ROUTE);

    await confirmDeletion();

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(runtime.sessionStore.getState().session).not.toBeNull();
  });
});
