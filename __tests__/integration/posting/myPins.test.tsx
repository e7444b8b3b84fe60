import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { createPostedPin, renderPosting } from './renderPosting';

it.each([
  [1, /^Upcoming · /],
  [-1, /^Live · /],
])('labels an event that starts in %i h with %s', async (hourCount, expectedLabel) => {
  const pin = createPostedPin({
    category: 'event',
    eventAt: addHours(Date.now(), hourCount).toISOString(),
  });
  await renderPosting('MyPins', {
    routes: { 'GET /me/pins': () => ({ items: [pin], nextCursor: null }) },
  });
  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
