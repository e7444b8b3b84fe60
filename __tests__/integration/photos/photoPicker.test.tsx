import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/interactions';
import { renderPosting } from '../posting/renderPosting';

async function choosePhotoSource(label, photos) {
  await renderPosting('DropPin', { photos });
  await pressButton('Photo');
  await pressButton(label);
}

it('offers the settings when camera access is denied', async () => {
  await choosePhotoSource('Take a photo', { requestCameraAccess: async () => false });
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('shows an error for a picture that cannot be converted', async () => {
  await choosePhotoSource('Choose from gallery', {
    pickFromGallery: async () => 'file:///cache/a.heic',
    preparePhoto: () => Promise.reject(new Error('The image cannot be decoded')),
  });
  expect(screen.getByText("We can't read that photo. Try another one.")).toBeOnTheScreen();
});
