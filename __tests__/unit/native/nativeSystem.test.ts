import { openURL } from 'expo-linking';
import { Appearance, Platform, Share } from 'react-native';
import { nativeSystem } from '../../../src/native/nativeSystem';

jest.mock('expo-linking');

it('shares a link in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const expected = {
    ios: { message: 'Flood', url: 'https://quanh.test/p/1' },
    android: { message: 'Flood\nhttps://quanh.test/p/1' },
  };

  await nativeSystem.shareLink({ title: 'Flood', url: 'https://quanh.test/p/1' });

  expect(share).toHaveBeenCalledWith(expected[Platform.OS]);
});

it("opens directions in the platform's maps app", async () => {
  const expected = {
    ios: 'maps://?daddr=10.77,106.7&dirflg=w',
    android: 'geo:10.77,106.7?q=10.77,106.7',
  };

  await nativeSystem.openDirections({ lat: 10.77, lng: 106.7 });

  expect(openURL).toHaveBeenCalledWith(expected[Platform.OS]);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets appearance=%s as colorScheme=%s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeSystem.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
