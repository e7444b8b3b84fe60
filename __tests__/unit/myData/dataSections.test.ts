import { buildSectionPreview } from '../../../src/services/myData/dataSections';

it('lists the five newest texts', () => {
  const items = [3, 1, 6, 2, 5, 4].map((day) => ({
    title: `Pin ${day}`,
    createdAt: `2027-01-0${day}T00:00:00Z`,
  }));

  const { entries } = buildSectionPreview({ items });

  expect(entries.map(({ text }) => text)).toEqual(['Pin 6', 'Pin 5', 'Pin 4', 'Pin 3', 'Pin 2']);
});

it('reduces rows of identifiers to their latest date', () => {
  const items = [
    { userId: 'user-1', cellId: 'w3gv7ck', firstAt: '2027-01-02' },
    { userId: 'user-1', cellId: 'w3gv7cm', firstAt: '2027-01-05' },
  ];

  expect(buildSectionPreview({ items })).toEqual({ entries: [], latestDate: '2027-01-05' });
});
