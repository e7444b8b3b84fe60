import type { StoreDefinition } from './StoreRegistry';

interface CameraState {
  /** Hands the picture's URI, or null, from the Camera screen to the caller that opened it. */
  resolvePicture: ((uri: string | null) => void) | null;
}

export const cameraStore: StoreDefinition<CameraState> = {
  name: 'camera',
  scope: 'memory',
  create: () => ({ resolvePicture: null }),
};
