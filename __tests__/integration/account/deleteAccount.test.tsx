import { screen } from '@testing-library/react-native';
import { draftStore } from '../../../src/stores/draftStore';
import {
  createSignedInRuntime,
  fillField,
  findRequests,
  pressButton,
  renderAccountScreens,
  turnOnSwitch,
} from './renderAccountScreens';

const ROUTE = { name: 'DeleteAccount' };
const ACCOUNT_KEY = 'account/user-1/drafts';

async function confirmDeletion() {
  fillField('Type DELETE to confirm', 'delete');
  await pressButton('Delete my account');
}

describe('Delete account', () => {
  it('is disabled with its reason until the word is typed', async () => {
    await renderAccountScreens(createSignedInRuntime(), ROUTE);

    fillField('Type DELETE to confirm', 'DEL');

    expect(screen.getByRole('button', { name: 'Type DELETE to continue' })).toBeDisabled();
  });

  it('asks the server to delete the content when that option is on', async () => {
    const runtime = createSignedInRuntime({ 'DELETE /me': () => undefined });
    await renderAccountScreens(runtime, ROUTE);

    await turnOnSwitch('Also delete everything I posted');
    await confirmDeletion();

    expect(findRequests(runtime, 'DELETE /me')[0].url).toBe(
      'https://api.quanh.test/me?deleteContent=true',
    );
  });

  it('erases what the phone stores for the account', async () => {
    const runtime = createSignedInRuntime({ 'DELETE /me': () => undefined });
    runtime.services.storage.setItem(ACCOUNT_KEY, '{"state":{},"version":1}');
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

    expect(runtime.sessionStore.getState().session).not.toBeNull();
  });

  it('says why the request failed', async () => {
    await renderAccountScreens(createSignedInRuntime(), ROUTE);

    await confirmDeletion();

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });
});
