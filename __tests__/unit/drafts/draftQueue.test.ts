import { PositionUnavailableError } from '../../../src/services/location/requestPosition';
import { createDraft, DRAFT_PHOTO } from '../../support/drafts';
import { createProblem } from '../../support/renderWithApp';
import { createQueue, TIMEOUT_ERROR } from './createQueue';

const resolveAfter = (delayMs) => (draft) =>
  new Promise((resolve) => setTimeout(() => resolve({ id: draft.id }), delayMs));

describe('submitDraft', () => {
  it('stores the draft before the first response', () => {
    const { queue, listDrafts } = createQueue();
    void queue.submitDraft(createDraft({ photo: DRAFT_PHOTO }));
    expect(listDrafts()).toMatchObject([{ id: 'draft-1', photo: DRAFT_PHOTO }]);
  });

  it('stores the draft for its own account only', async () => {
    const { queue, listDrafts } = createQueue([], { canSend: () => false });
    await queue.submitDraft(createDraft());
    expect(listDrafts('user-2')).toEqual([]);
  });

  it('deletes the draft once it is posted', async () => {
    const { queue, listDrafts } = createQueue();
    expect(await queue.submitDraft(createDraft())).toEqual({
      status: 'posted',
      pin: { id: 'draft-1', photoId: null },
      isPhotoDeferred: false,
    });
    expect(listDrafts()).toEqual([]);
  });

  it('resolves to pending after 3 s without a response', async () => {
    const { queue } = createQueue([], { publishDraft: resolveAfter(8000) });
    const outcome = queue.submitDraft(createDraft());
    await jest.advanceTimersByTimeAsync(3000);
    expect(await outcome).toEqual({ status: 'pending' });
  });

  it('reports a late response in the background', async () => {
    const { queue, onBackgroundOutcome } = createQueue([], { publishDraft: resolveAfter(8000) });
    void queue.submitDraft(createDraft());
    await jest.advanceTimersByTimeAsync(8000);
    expect(onBackgroundOutcome.mock.calls).toMatchObject([
      [{ id: 'draft-1' }, { status: 'posted' }],
    ]);
  });
});

describe('sendPendingDrafts', () => {
  it('posts the draft after a refused one, which keeps its reason', async () => {
    const { queue, publishDraft, listDrafts } = createQueue([
      createDraft(),
      createDraft({ id: 'draft-2' }),
    ]);
    publishDraft.mockRejectedValueOnce(createProblem(422, 'distance_exceeded'));
    await queue.sendPendingDrafts();
    expect(listDrafts()).toMatchObject([{ id: 'draft-1', refusal: { code: 'distance_exceeded' } }]);
  });

  it('does not retry a refused draft', async () => {
    const { queue, publishDraft } = createQueue([createDraft()]);
    publishDraft.mockRejectedValue(createProblem(429, 'rate_limited'));
    await queue.sendPendingDrafts();
    await queue.sendPendingDrafts();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(publishDraft).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a timeout', TIMEOUT_ERROR],
    ['a 503', createProblem(503, 'service_unavailable')],
    ['a missing fix', new PositionUnavailableError()],
    ['an expired session', createProblem(401, 'unauthenticated')],
  ])('posts the draft 2 s after %s', async (_name, error) => {
    const { queue, publishDraft, onPosted } = createQueue([createDraft()]);
    publishDraft.mockRejectedValueOnce(error);
    await queue.sendPendingDrafts();
    await jest.advanceTimersByTimeAsync(2000);
    expect(onPosted).toHaveBeenCalledTimes(1);
  });

  it('doubles the retry delay up to 30 s', async () => {
    const startedAt = Date.now();
    const attemptSeconds = [];
    const { queue } = createQueue([createDraft()], {
      publishDraft: async () => {
        attemptSeconds.push((Date.now() - startedAt) / 1000);
        throw TIMEOUT_ERROR;
      },
    });
    await queue.sendPendingDrafts();
    await jest.advanceTimersByTimeAsync(90_000);
    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 60, 90]);
  });

  it('sends a draft once when two runs overlap', async () => {
    const { queue, publishDraft } = createQueue([createDraft()]);
    await Promise.all([queue.sendPendingDrafts(), queue.sendPendingDrafts()]);
    expect(publishDraft).toHaveBeenCalledTimes(1);
  });

  it('skips the draft that is open in the form', async () => {
    const { queue, activity, publishDraft } = createQueue([createDraft()]);
    activity.setState({ lockedDraftId: 'draft-1' });
    await queue.sendPendingDrafts();
    expect(publishDraft).not.toHaveBeenCalled();
  });

  it('skips a draft that is discarded while an earlier one is sent', async () => {
    const { queue, drafts, publishDraft } = createQueue([
      createDraft(),
      createDraft({ id: 'draft-2' }),
    ]);
    const run = queue.sendPendingDrafts();
    drafts.getState().deleteDraft('draft-2');
    await run;
    expect(publishDraft).toHaveBeenCalledTimes(1);
  });

  it('publishes the progress of a photo upload', () => {
    const { queue, activity, uploadPhoto } = createQueue([createDraft({ photo: DRAFT_PHOTO })]);
    void queue.sendPendingDrafts();
    uploadPhoto.mock.lastCall[1](0.4);
    expect(activity.getState().uploadProgress).toEqual({ 'draft-1': 0.4 });
  });

  it('uploads the photo once across retries', async () => {
    const { queue, publishDraft, uploadPhoto } = createQueue([createDraft({ photo: DRAFT_PHOTO })]);
    publishDraft.mockRejectedValueOnce(TIMEOUT_ERROR);
    await queue.sendPendingDrafts();
    await jest.advanceTimersByTimeAsync(2000);
    expect(uploadPhoto).toHaveBeenCalledTimes(1);
    expect(publishDraft.mock.lastCall[0].photoId).toBe('photo-1');
  });

  it('uploads the photo again when the server has deleted the earlier upload', async () => {
    const { queue, publishDraft } = createQueue([
      createDraft({ photo: DRAFT_PHOTO, photoId: 'photo-0' }),
    ]);
    publishDraft.mockRejectedValueOnce(createProblem(422, 'photo_invalid'));
    await queue.sendPendingDrafts();
    await jest.advanceTimersByTimeAsync(2000);
    expect(publishDraft.mock.lastCall[0].photoId).toBe('photo-1');
  });

  it('does not retry after stop', async () => {
    const { queue, publishDraft } = createQueue([createDraft()]);
    publishDraft.mockRejectedValue(TIMEOUT_ERROR);
    await queue.sendPendingDrafts();
    queue.stop();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(publishDraft).toHaveBeenCalledTimes(1);
  });
});
