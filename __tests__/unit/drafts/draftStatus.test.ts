import { DEFAULT_CONFIG } from '../../../src/services/api/generated/config.gen';
import { getDraftStatus } from '../../../src/services/drafts/pinDraft';
import { createDraft } from '../../support/drafts';

it.each([
  ['flooding', 30, 'pending'],
  ['flooding', 31, 'stale'],
  ['traffic', 31, 'stale'],
  ['alert', 31, 'stale'],
  ['meetup', 720, 'pending'],
  ['meetup', 721, 'stale'],
])('a %s draft saved %i minutes ago is %s', (category, ageMinutes, expectedStatus) => {
  const draft = createDraft({ category, savedAt: 0 });
  expect(getDraftStatus(draft, DEFAULT_CONFIG, ageMinutes * 60_000)).toBe(expectedStatus);
});
