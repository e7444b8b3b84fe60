import { screen } from '@testing-library/react-native';
import {
  applyProfileChanges,
  createSignedInRuntime,
  fillField,
  findRequests,
  pressButton,
  rejectWith,
  renderAccountScreens,
} from './renderAccountScreens';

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
    await renderAccountScreens(createSignedInRuntime({ 'PATCH /me': applyProfileChanges }), {
      name: 'EditProfile',
    });

    fillField('Display name', 'Anh Minh');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Anh Minh' })).toBeOnTheScreen();
  });

  it('removes the avatar with a null photo id', async () => {
    const runtime = createSignedInRuntime(
      { 'PATCH /me': applyProfileChanges },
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

  it('shows a refused name at the field', async () => {
    const runtime = createSignedInRuntime({ 'PATCH /me': rejectWith(422, 'text_not_allowed') });
    await renderAccountScreens(runtime, { name: 'EditProfile' });

    fillField('Display name', 'Scam Lan');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That name isn't allowed/);
  });
});
