import { isCancel } from 'axios';
import type { StoreApi } from 'zustand';
import type { DraftActivity } from '../../stores/draftActivityStore';
import type { DraftState } from '../../stores/draftStore';
import { getFailureCode, isRetryable, toRefusal, type Refusal } from '../api/errors';
import type { Pin } from '../api/generated';
import type { LocalPhoto } from '../photos/PhotoService';
import type { DraftStatus, PinDraft } from './pinDraft';
import type { PinFollowUp } from './pinFollowUp';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;
/** How long the form waits for the server before it leaves the draft to the queue. */
const SUBMIT_TIMEOUT_MS = 3000;

export type DraftOutcome =
  | { status: 'posted'; pin: Pin; isPhotoDeferred: boolean }
  | { status: 'refused'; refusal: Refusal }
  | { status: 'pending' };

export interface DraftQueueOptions {
  drafts: StoreApi<DraftState>;
  activity: StoreApi<DraftActivity>;
  /** False while an attempt is certain to fail: no connection, no location or in the background. */
  canSend: () => boolean;
  getStatus: (draft: PinDraft) => DraftStatus;
  /** Resolves to the id of the uploaded photo. */
  uploadPhoto: (photo: LocalPhoto, onProgress: (progress: number) => void) => Promise<string>;
  publishDraft: (draft: PinDraft, signal: AbortSignal) => Promise<Pin>;
  sendFollowUp: (followUp: PinFollowUp, signal: AbortSignal) => Promise<void>;
  deletePhoto: (photo: LocalPhoto) => void;
  onPosted: () => void;
  /** Receives the outcome of each attempt that no `submitDraft` caller is waiting for. */
  onBackgroundOutcome: (draft: PinDraft, outcome: DraftOutcome) => void;
}

function isTemporaryFailure(error: unknown): boolean {
  const code = getFailureCode(error);
  return (
    isRetryable(error) ||
    isCancel(error) ||
    code === 'position_unavailable' ||
    code === 'unauthenticated'
  );
}

/** Posts one account's stored drafts, each once, and retries temporary failures with backoff. */
export class DraftQueue {
  private readonly abortController = new AbortController();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;

  constructor(private readonly options: DraftQueueOptions) {}

  /** Stores `draft`, then sends it. Resolves to `pending` when the server takes too long. */
  async submitDraft(draft: PinDraft): Promise<DraftOutcome> {
    this.options.drafts.getState().saveDraft(draft);
    const attempt = this.sendDraft(draft);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), SUBMIT_TIMEOUT_MS);
    });
    const outcome = await Promise.race([attempt, timeout]);
    clearTimeout(timer);
    if (outcome) return outcome;
    void attempt.then((lateOutcome) => this.options.onBackgroundOutcome(draft, lateOutcome));
    return { status: 'pending' };
  }

  /** Sends the pending drafts, oldest first, then the follow-ups. A failure blocks no other. */
  async sendPendingDrafts(): Promise<void> {
    const { drafts, activity, getStatus, onBackgroundOutcome } = this.options;
    for (const { id } of drafts.getState().drafts) {
      // Read again, because the user can edit or discard a draft while an earlier one is sent.
      const draft = drafts.getState().drafts.find((other) => other.id === id);
      if (!draft || getStatus(draft) !== 'pending') continue;
      if (id === activity.getState().lockedDraftId) continue;
      onBackgroundOutcome(draft, await this.sendDraft(draft));
    }
    await this.sendFollowUps();
  }

  /** Deletes `draft`, and the pin too if an attempt whose response was lost has posted it. */
  discardDraft({ id, photo }: PinDraft): void {
    const { drafts, deletePhoto } = this.options;
    drafts.getState().addFollowUp({ type: 'deletePin', pinId: id, photo: null });
    drafts.getState().deleteDraft(id);
    if (photo) deletePhoto(photo);
    void this.sendFollowUps();
  }

  /** Aborts the attempts in progress, so that no pin is posted under another account's session. */
  stop(): void {
    this.abortController.abort();
    clearTimeout(this.retryTimer);
  }

  private canStartAttempt(pinId: string): boolean {
    const { activity, canSend } = this.options;
    const isSending = activity.getState().sendingDraftIds.includes(pinId);
    return !this.abortController.signal.aborted && canSend() && !isSending;
  }

  private async sendDraft(draft: PinDraft): Promise<DraftOutcome> {
    if (!this.canStartAttempt(draft.id)) return { status: 'pending' };
    const { activity, publishDraft } = this.options;
    const { setIsSending } = activity.getState();

    setIsSending(draft.id, true);
    try {
      const photoId = await this.getPhotoId(draft);
      const pin = await publishDraft({ ...draft, photoId }, this.abortController.signal);
      return this.recordSuccess(draft, pin);
    } catch (error) {
      return this.recordFailure(draft, error);
    } finally {
      setIsSending(draft.id, false);
    }
  }

  /** Resolves to null after a temporary upload failure, so that the text does not wait. */
  private async getPhotoId({ id, photo, photoId }: PinDraft): Promise<string | null> {
    if (!photo || photoId) return photoId;
    const { drafts, activity, uploadPhoto } = this.options;
    const { setUploadProgress } = activity.getState();
    try {
      const uploadedId = await uploadPhoto(photo, (progress) => setUploadProgress(id, progress));
      drafts.getState().updateDraft(id, { photoId: uploadedId });
      return uploadedId;
    } catch (error) {
      if (isRetryable(error)) return null;
      throw error;
    } finally {
      setUploadProgress(id, null);
    }
  }

  private async sendFollowUps(): Promise<void> {
    const { drafts, activity, sendFollowUp, deletePhoto } = this.options;
    const { setIsSending } = activity.getState();
    for (const followUp of drafts.getState().followUps) {
      const { pinId, photo } = followUp;
      // An overlapping run may have completed it while an earlier one was sent.
      if (!drafts.getState().followUps.includes(followUp) || !this.canStartAttempt(pinId)) continue;

      setIsSending(pinId, true);
      try {
        await sendFollowUp(followUp, this.abortController.signal);
      } catch (error) {
        // Any other failure is final: the pin never existed, has expired or was removed.
        if (isTemporaryFailure(error)) {
          this.scheduleRetry();
          continue;
        }
      } finally {
        setIsSending(pinId, false);
      }
      drafts.getState().deleteFollowUp(pinId);
      if (photo) deletePhoto(photo);
    }
  }

  private recordSuccess({ id, photo }: PinDraft, pin: Pin): DraftOutcome {
    const { drafts, deletePhoto, onPosted } = this.options;
    const isPhotoDeferred = photo !== null && pin.photoId === null;
    this.retryCount = 0;
    if (isPhotoDeferred) {
      drafts.getState().addFollowUp({ type: 'attachPhoto', pinId: id, photo });
      this.scheduleRetry();
    } else if (photo) {
      deletePhoto(photo);
    }
    drafts.getState().deleteDraft(id);
    onPosted();
    return { status: 'posted', pin, isPhotoDeferred };
  }

  private recordFailure(draft: PinDraft, error: unknown): DraftOutcome {
    // The server deletes a photo that stays unattached, so an old upload is repeated.
    const isUploadExpired = draft.photoId !== null && getFailureCode(error) === 'photo_invalid';
    const { updateDraft } = this.options.drafts.getState();
    if (isUploadExpired) updateDraft(draft.id, { photoId: null });
    if (isUploadExpired || isTemporaryFailure(error)) {
      this.scheduleRetry();
      return { status: 'pending' };
    }
    const refusal = toRefusal(error);
    updateDraft(draft.id, { refusal });
    return { status: 'refused', refusal };
  }

  private scheduleRetry(): void {
    if (this.retryTimer !== undefined || this.abortController.signal.aborted) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.retryCount, MAX_RETRY_DELAY_MS);
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      void this.sendPendingDrafts();
    }, delayMs);
  }
}
