import { Image } from 'expo-image';
import { useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, PhotoService } from '../../src/services/photos/PhotoService';
import type { FakeDevice } from '../fakes/FakeDevice';
import { drawStreetPicture, PICTURE_SIZE } from './drawStreetPicture';

/** The camera and the gallery yield a drawn picture. A data URL needs no file to persist. */
export function createBrowserPhotos(device: FakeDevice): PhotoService {
  function BrowserCameraPreview({ ref, onReady }: CameraPreviewProps): ReactElement {
    const [uri] = useState(drawStreetPicture);
    useImperativeHandle(ref, () => ({
      takePicture: () =>
        device.state.getState().hasCameraAccess
          ? Promise.resolve(uri)
          : Promise.reject(new Error('takePicture requires hasCameraAccess=true')),
    }));
    return <Image aria-hidden source={uri} onLoad={onReady} style={StyleSheet.absoluteFill} />;
  }

  return {
    CameraPreview: BrowserCameraPreview,
    requestCameraAccess: () => Promise.resolve(device.state.getState().hasCameraAccess),
    pickFromGallery: () => Promise.resolve(drawStreetPicture()),
    preparePhoto: (uri) => Promise.resolve({ uri, ...PICTURE_SIZE }),
    persistPhoto: (photo) => Promise.resolve(photo),
    getUri: ({ uri }) => uri,
    deletePhoto: () => Promise.resolve(),
    createUploadPart: async ({ uri }) => (await fetch(uri)).blob(),
  };
}
