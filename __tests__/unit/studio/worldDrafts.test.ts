import {
  moveCheckpoint,
  removeOption,
  toCheckpointInput,
  toWorldDraft,
} from '../../../src/services/studio/worldDrafts';
import { hashAnswer } from '../../../src/services/worlds/answerHash';
import { createTestCheckpoint, createTestDraft } from '../../support/worldDrafts';

function loadTextCheckpoint(answers, knownAnswers) {
  const puzzle = { type: 'text', prompt: 'Which church?', answerHashes: answers.map(hashAnswer) };
  const checkpoint = { ...createTestCheckpoint(), puzzle, reward: null };
  return toWorldDraft(createTestDraft({ checkpoints: [checkpoint] }), knownAnswers).checkpoints[0];
}

describe('toCheckpointInput', () => {
  it('sends one hash, and no text, for answers that normalize alike', () => {
    const checkpoint = createTestCheckpoint({ puzzleType: 'text', answers: ['Đức Bà', 'duc ba'] });

    expect(toCheckpointInput(checkpoint).puzzle).toEqual({
      type: 'text',
      prompt: '',
      answerHashes: [hashAnswer('ducba')],
    });
  });

  it('leaves out answers with no letter or digit', () => {
    const checkpoint = createTestCheckpoint({ puzzleType: 'text', answers: ['', ' ?! '] });

    expect(toCheckpointInput(checkpoint).puzzle.answerHashes).toEqual([]);
  });

  it('leaves out a reward that is switched off', () => {
    const checkpoint = createTestCheckpoint({ hasReward: false, shopName: 'Hẻm Nhỏ' });

    expect(toCheckpointInput(checkpoint).reward).toBeNull();
  });
});

describe('toWorldDraft', () => {
  it('shows only the answers that were typed on this phone', () => {
    expect(loadTextCheckpoint(['Đức Bà', 'Notre Dame'], ['Đức Bà', '1880'])).toMatchObject({
      answers: ['Đức Bà'],
      hiddenAnswerHashes: [hashAnswer('Notre Dame')],
    });
  });

  it('keeps an answer typed on another phone through a save', () => {
    const checkpoint = loadTextCheckpoint(['Notre Dame'], []);

    expect(toCheckpointInput(checkpoint).puzzle.answerHashes).toEqual([hashAnswer('Notre Dame')]);
  });
});

describe('moveCheckpoint', () => {
  it.each([
    [2, 1, ['a', 'c', 'b']],
    [0, 1, ['b', 'a', 'c']],
  ])('moves index %d to index %d', (fromIndex, toIndex, expectedIds) => {
    const checkpoints = ['a', 'b', 'c'].map((id) => createTestCheckpoint({ id }));

    const reordered = moveCheckpoint(checkpoints, fromIndex, toIndex);

    expect(reordered.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('removeOption', () => {
  it.each([
    [0, { options: ['Blue', 'Green'], correctIndex: 0 }],
    [1, { options: ['Red', 'Green'], correctIndex: 0 }],
    [2, { options: ['Red', 'Blue'], correctIndex: 1 }],
  ])('removes index %d when index 1 is correct', (removedIndex, expected) => {
    const checkpoint = createTestCheckpoint({ options: ['Red', 'Blue', 'Green'], correctIndex: 1 });

    expect(removeOption(checkpoint, removedIndex)).toEqual(expected);
  });
});
