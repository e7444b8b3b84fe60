import { isCancel } from 'axios';
import type { StoreApi } from 'zustand';
import type { DraftActivity } from '../../stores/draftActivityStore';
import type { DraftState } from '../../stores/draftStore';
import { getFailureCode, isRetryable } from '../api/errors';
import type { Pin } from '../api/generated';
import type { LocalPhoto } from '../photos/PhotoService';
import { toRefusal, type DraftStatus, type PinDraft, type Refusal } from './pinDraft';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;
/** How long the form waits for the server before it leaves the draft to the queue. */
const SUBMIT_TIMEOUT_MS = 3000;

export type DraftOutcome =
  { status: 'posted'; pin: Pin } | { status: 'refused'; refusal: Refusal } | { status: 'pending' };

export interface DraftQueueOptions {
  drafts: StoreApi<DraftState>;
  activity: StoreApi<DraftActivity>;
  /** False while an attempt is certain to fail: no connection, no location or in the background. */
  canSend: () => boolean;
  getStatus: (draft: PinDraft) => DraftStatus;
  /** Resolves to the id of the uploaded photo. */
  uploadPhoto: (photo: LocalPhoto, onProgress: (progress: number) => void) => Promise<string>;
  publishDraft: (draft: PinDraft, signal: AbortSignal) => Promise<Pin>;
  onPosted: (draft: PinDraft) => void;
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

  /** Sends the pending drafts, oldest first. One that fails does not block the others. */
  async sendPendingDrafts(): Promise<void> {
    const { drafts, activity, getStatus, onBackgroundOutcome } = this.options;
    for (const { id } of drafts.getState().drafts) {
      // Read again, because the user can edit or discard a draft while an earlier one is sent.
      const draft = drafts.getState().drafts.find((other) => other.id === id);
      if (!draft || getStatus(draft) !== 'pending') continue;
      if (id === activity.getState().lockedDraftId) continue;
      onBackgroundOutcome(draft, await this.sendDraft(draft));
    }
  }

  /** Aborts the attempts in progress, so that no pin is posted under another account's session. */
  stop(): void {
    this.abortController.abort();
    clearTimeout(this.retryTimer);
  }

  private async sendDraft(draft: PinDraft): Promise<DraftOutcome> {
    const { drafts, activity, canSend, publishDraft, onPosted } = this.options;
    const { signal } = this.abortController;
    const { sendingDraftIds, setIsSending } = activity.getState();
    if (signal.aborted || !canSend() || sendingDraftIds.includes(draft.id))
      return { status: 'pending' };

    setIsSending(draft.id, true);
    try {
      const pin = await publishDraft({ ...draft, photoId: await this.getPhotoId(draft) }, signal);
      this.retryCount = 0;
      drafts.getState().deleteDraft(draft.id);
      onPosted(draft);
      return { status: 'posted', pin };
    } catch (error) {
      return this.recordFailure(draft, error);
    } finally {
      setIsSending(draft.id, false);
    }
  }

  private async getPhotoId({ id, photo, photoId }: PinDraft): Promise<string | null> {
    if (!photo || photoId) return photoId;
    const { drafts, activity, uploadPhoto } = this.options;
    const { setUploadProgress } = activity.getState();
    const uploadedId = await uploadPhoto(photo, (progress) =>
      setUploadProgress(id, progress),
    ).finally(() => setUploadProgress(id, null));
    drafts.getState().updateDraft(id, { photoId: uploadedId });
    return uploadedId;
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
