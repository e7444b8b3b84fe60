import type { ComponentType, Ref } from 'react';
import type { AppConfig } from '../api/generated';

/** A JPEG on the phone that is ready to upload. It is plain data, so a store can keep it. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
  /** Set by `persistPhoto`. iOS moves the app's directories on an update, so `uri` can go stale. */
  persistedName?: string;
}

/** React Native's `FormData` takes a reference to a file where the standard one takes a `Blob`. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface CameraHandle {
  /** Resolves to the URI of the unprocessed picture. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  onReady: () => void;
  onError: () => void;
}

export interface PhotoService {
  /** Fills its parent. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Resolves to whether the camera may be used, after the system's prompt if one is due. */
  requestCameraAccess(): Promise<boolean>;
  /** Resolves to the URI of the unprocessed picture, or to null on cancel. */
  pickFromGallery(): Promise<string | null>;
  /** Converts a picture in any format, HEIC included, to an upright JPEG within `limits`. */
  preparePhoto(uri: string, limits: AppConfig['photo']): Promise<LocalPhoto>;
  /** Copies the photo out of the cache, which the system may empty. A persisted photo is kept. */
  persistPhoto(photo: LocalPhoto): Promise<LocalPhoto>;
  /** Where the photo is now, also after an update has moved it. */
  getUri(photo: LocalPhoto): string;
  /** Does nothing when the file is already gone. */
  deletePhoto(photo: LocalPhoto): Promise<void>;
  createUploadPart(photo: LocalPhoto): Promise<UploadPart>;
}
