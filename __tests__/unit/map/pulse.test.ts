import { groupPulseItems } from '../../../src/models/pulse';
import { NOW } from '../../support/markerFactory';

function buildConfirmation(id, ageMinutes, pinId = 'pin-1') {
  return {
    id,
    kind: 'confirmation',
    pin: { id: pinId },
    createdAt: new Date(NOW - ageMinutes * 60_000).toISOString(),
  };
}

it('merges the confirmations of one pin into its newest', () => {
  const groups = groupPulseItems([buildConfirmation('new', 1), buildConfirmation('old', 30)], NOW);

  expect(groups).toMatchObject([{ period: 'justNow', rows: [{ id: 'new', itemCount: 2 }] }]);
});

it('starts a new period at five minutes and at one hour', () => {
  const groups = groupPulseItems(
    [4, 5, 60].map((age) => buildConfirmation(`item-${age}`, age, `pin-${age}`)),
    NOW,
  );

  expect(groups.map(({ period }) => period)).toEqual(['justNow', 'lastHour', 'earlier']);
});
