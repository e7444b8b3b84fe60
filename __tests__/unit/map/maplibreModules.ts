import { Image, NativeModules } from 'react-native';

export const cameraModule = { setStop: jest.fn() };
export const geoJsonSourceModule = { getClusterLeaves: jest.fn() };

Object.assign(NativeModules, {
  MLRNCameraModule: cameraModule,
  MLRNGeoJSONSourceModule: geoJsonSourceModule,
  MLRNImagesModule: {},
  MLRNLocationModule: {},
  MLRNLogModule: { onLog: () => ({ remove: jest.fn() }) },
  MLRNMapViewModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
});

Image.resolveAssetSource = () => ({ uri: 'marker.png', width: 1, height: 1, scale: 1 });
