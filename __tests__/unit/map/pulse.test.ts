import { groupPulseItems } from '../../../src/models/pulse';
import { NOW } from '../../support/markerFactory';

function buildConfirmation(id, ageMinutes) {
  return {
    id,
    kind: 'confirmation',
    pin: { id: 'pin-1' },
    createdAt: new Date(NOW - ageMinutes * 60_000).toISOString(),
  };
}

it('merges the confirmations of one pin into its newest', () => {
  const groups = groupPulseItems([buildConfirmation('new', 1), buildConfirmation('old', 3)], NOW);

  expect(groups).toMatchObject([{ period: 'justNow', rows: [{ id: 'new', itemCount: 2 }] }]);
});

it('starts a new period at five minutes and at one hour', () => {
  const groups = groupPulseItems(
    [4, 5, 60].map((age) => buildConfirmation(`item-${age}`, age)),
    NOW,
  );

  expect(groups.map(({ period }) => period)).toEqual(['justNow', 'lastHour', 'earlier']);
});
