import { AxiosError } from 'axios';
import { InMemoryStorage } from '../../../dev/fakes/InMemoryStorage';
import { DEFAULT_CONFIG } from '../../../src/services/api/generated/config.gen';
import { DraftQueue } from '../../../src/services/drafts/DraftQueue';
import { getDraftStatus } from '../../../src/services/drafts/pinDraft';
import { draftActivityStore } from '../../../src/stores/draftActivityStore';
import { draftStore } from '../../../src/stores/draftStore';
import { StoreRegistry } from '../../../src/stores/StoreRegistry';

export const TIMEOUT_ERROR = new AxiosError('timeout', AxiosError.ECONNABORTED);

export function createQueue(storedDrafts = [], overrides = {}) {
  const storage = new InMemoryStorage();
  const stores = new StoreRegistry(storage);
  const options = {
    drafts: stores.get(draftStore, 'user-1'),
    activity: stores.get(draftActivityStore),
    canSend: () => true,
    getStatus: (draft) => getDraftStatus(draft, DEFAULT_CONFIG, Date.now()),
    uploadPhoto: jest.fn(async () => 'photo-1'),
    publishDraft: jest.fn(async ({ id, photoId }) => ({ id, photoId })),
    sendFollowUp: jest.fn(async () => undefined),
    deletePhoto: jest.fn(),
    onPosted: jest.fn(),
    onBackgroundOutcome: jest.fn(),
    ...overrides,
  };
  options.drafts.setState({ drafts: storedDrafts });
  const listDrafts = (userId = 'user-1') =>
    new StoreRegistry(storage).get(draftStore, userId).getState().drafts;
  return { ...options, queue: new DraftQueue(options), listDrafts };
}
