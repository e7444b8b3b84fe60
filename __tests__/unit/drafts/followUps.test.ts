import { createDraft, DRAFT_PHOTO } from '../../support/drafts';
import { createProblem } from '../../support/renderWithApp';
import { createQueue, TIMEOUT_ERROR } from './createQueue';

describe('a photo whose upload times out', () => {
  function createTimedOutQueue() {
    const context = createQueue([createDraft({ photo: DRAFT_PHOTO })]);
    context.uploadPhoto.mockRejectedValueOnce(TIMEOUT_ERROR);
    return context;
  }

  it('does not delay the text', async () => {
    const { queue, publishDraft } = createTimedOutQueue();
    await queue.sendPendingDrafts();
    expect(publishDraft.mock.lastCall[0]).toMatchObject({ id: 'draft-1', photoId: null });
  });

  it('keeps its file while the follow-up fails', async () => {
    const { queue, sendFollowUp, deletePhoto } = createTimedOutQueue();
    sendFollowUp.mockRejectedValue(TIMEOUT_ERROR);
    await queue.sendPendingDrafts();
    expect(deletePhoto).not.toHaveBeenCalled();
  });

  it('loses its file once the follow-up succeeds', async () => {
    const { queue, deletePhoto } = createTimedOutQueue();
    await queue.sendPendingDrafts();
    expect(deletePhoto.mock.calls).toEqual([[DRAFT_PHOTO]]);
  });

  it('is attached when a replay returns the pin without it', async () => {
    const { queue, publishDraft, sendFollowUp } = createTimedOutQueue();
    publishDraft
      .mockRejectedValueOnce(TIMEOUT_ERROR)
      .mockResolvedValueOnce({ id: 'draft-1', photoId: null });
    await queue.sendPendingDrafts();
    await jest.advanceTimersByTimeAsync(2000);
    expect(sendFollowUp.mock.lastCall[0]).toEqual({
      type: 'attachPhoto',
      pinId: 'draft-1',
      photo: DRAFT_PHOTO,
    });
  });
});

describe('discardDraft', () => {
  it.each([
    ['repeats the deletion after a timeout', TIMEOUT_ERROR, 2],
    [
      'does not repeat the deletion of a pin that was never posted',
      createProblem(404, 'not_found'),
      1,
    ],
  ])('%s', async (_name, error, expectedCallCount) => {
    const { queue, sendFollowUp } = createQueue([createDraft()]);
    sendFollowUp.mockRejectedValueOnce(error);
    queue.discardDraft(createDraft());
    await jest.advanceTimersByTimeAsync(60_000);
    expect(sendFollowUp).toHaveBeenCalledTimes(expectedCallCount);
  });
});
