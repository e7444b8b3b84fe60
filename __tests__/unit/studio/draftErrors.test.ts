import { DEFAULT_CONFIG } from '../../../src/services/api/generated/config.gen';
import {
  listInputErrors,
  listUnresolvedErrors,
  toDraftErrors,
} from '../../../src/services/studio/draftErrors';
import { createTestCheckpoint, createTestDraft } from '../../support/worldDrafts';

const FIRST = createTestCheckpoint({ id: 'first' });
const SECOND = createTestCheckpoint({ id: 'second' });
const DRAFT = createTestDraft({ checkpoints: [FIRST, SECOND] });

describe('listInputErrors', () => {
  it('accepts checkpoints with no text yet', () => {
    expect(listInputErrors(DRAFT, DEFAULT_CONFIG.world)).toEqual([]);
  });

  it('refuses a title of two characters', () => {
    expect(listInputErrors(createTestDraft({ title: ' Hẻ ' }), DEFAULT_CONFIG.world)).toEqual([
      { checkpointId: null, field: 'title', code: 'tooShort', limit: 3 },
    ]);
  });

  it.each(['', '0', '1.5', 'ten', '10001'])('refuses the reward quantity "%s"', (quantity) => {
    const reward = { hasReward: true, shopName: 'Hẻm Nhỏ', offer: 'A coffee', quantity };
    const draft = createTestDraft({ checkpoints: [{ ...FIRST, ...reward }] });

    expect(listInputErrors(draft, DEFAULT_CONFIG.world)).toEqual([
      { checkpointId: 'first', field: 'quantity', code: 'outOfRange', limit: 10_000 },
    ]);
  });
});

describe('toDraftErrors', () => {
  it.each([
    ['title', null, 'title'],
    ['checkpoints', null, 'checkpoints'],
    ['checkpoints.1', 'second', 'point'],
    ['checkpoints.0.story', 'first', 'story'],
    ['checkpoints.1.puzzle.options.2', 'second', 'options'],
    ['checkpoints.1.puzzle.answerHashes', 'second', 'answers'],
    ['checkpoints.0.reward.quantity', 'first', 'quantity'],
  ])('maps the path %s to checkpoint %s and field %s', (path, checkpointId, field) => {
    expect(toDraftErrors({ code: 'validation_failed', fields: [path] }, DRAFT)).toEqual([
      { checkpointId, field, code: 'validation_failed' },
    ]);
  });
});

describe('listUnresolvedErrors', () => {
  function countErrorsAfterEdit(path, checkpoints) {
    const errors = toDraftErrors({ code: 'checkpoint_incomplete', fields: [path] }, DRAFT);
    return listUnresolvedErrors({ draft: DRAFT, errors }, { ...DRAFT, checkpoints }).length;
  }

  it('keeps an error when its checkpoint is reordered', () => {
    expect(countErrorsAfterEdit('checkpoints.1.story', [SECOND, FIRST])).toBe(1);
  });

  it('drops an error when its field is edited', () => {
    expect(countErrorsAfterEdit('checkpoints.1.story', [FIRST, { ...SECOND, story: 'A' }])).toBe(0);
  });

  it('drops an error when its checkpoint is deleted', () => {
    expect(countErrorsAfterEdit('checkpoints.1.story', [FIRST])).toBe(0);
  });

  it('drops a spacing error when the other checkpoint moves', () => {
    expect(countErrorsAfterEdit('checkpoints.1', [{ ...FIRST, lat: 10.78 }, SECOND])).toBe(0);
  });

  it('drops an error in the options when the puzzle type changes', () => {
    const checkpoints = [FIRST, { ...SECOND, puzzleType: 'photo' }];

    expect(countErrorsAfterEdit('checkpoints.1.puzzle.options', checkpoints)).toBe(0);
  });
});
