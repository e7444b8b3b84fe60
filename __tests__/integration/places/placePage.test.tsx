import { screen } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeDevice';
import { renderPosting } from '../posting/renderPosting';

const PLACE = {
  ...DEFAULT_POSITION,
  id: 'place-1',
  name: 'Ben Thanh Market',
  nameVi: null,
  type: 'market',
  photoUrl: null,
  activity7d: 0,
  memoryCount: 0,
};

it.each([
  ['visible', 1],
  ['hidden', 0],
])('a %s place has %i button for its first memory', async (status, expectedCount) => {
  await renderPosting('Place', {
    params: { placeId: 'place-1' },
    routes: {
      'GET /places/place-1': () => ({ ...PLACE, status }),
      'GET /places/place-1/(pins|memories)': () => ({ items: [], nextCursor: null }),
    },
  });
  await screen.findByText('No memories yet');
  expect(screen.queryAllByRole('button', { name: 'Share the first one' })).toHaveLength(
    expectedCount,
  );
});
