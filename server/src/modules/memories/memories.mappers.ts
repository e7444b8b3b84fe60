import type { Settings } from '../../settings.js';
import { buildPhotoUrls } from '../photos/photos.mappers.js';
import { toAuthor } from '../users/users.mappers.js';
import type { MemoryView } from './memories.repository.js';
import type { Memory } from './memories.schemas.js';

export function toMemory(
  settings: Settings,
  memory: MemoryView,
  viewerId: string | undefined,
): Memory {
  return {
    ...memory,
    ...buildPhotoUrls(settings, memory.photoId),
    author: toAuthor(settings, memory.author),
    isMine: memory.authorId === viewerId,
  };
}
