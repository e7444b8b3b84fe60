import { arrangeSections } from '../../../src/services/worlds/progress';

const ENGLISH_WORLD = { id: 'world-en', locale: 'en' };
const VIETNAMESE_WORLD = { id: 'world-vi', locale: 'vi' };

it("puts the featured Worlds in the user's language first", () => {
  const sections = { inProgress: [], featured: [ENGLISH_WORLD, VIETNAMESE_WORLD], nearby: [] };

  expect(arrangeSections(sections, 'vi').featured).toEqual([VIETNAMESE_WORLD, ENGLISH_WORLD]);
});

it('leaves a World in progress out of the nearby ones', () => {
  const sections = {
    inProgress: [ENGLISH_WORLD],
    featured: [],
    nearby: [ENGLISH_WORLD, VIETNAMESE_WORLD],
  };

  expect(arrangeSections(sections, 'en').nearby).toEqual([VIETNAMESE_WORLD]);
});
