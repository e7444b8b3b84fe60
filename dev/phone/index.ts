import Constants from 'expo-constants';
import { createNativeServices } from '../../src/native/createNativeServices';
import { registerApp } from '../../src/registerApp';
import { getDevBasemap } from '../devBasemap';

// The dev API runs on the computer that serves this bundle.
const [bundlerHost] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${bundlerHost}:4000`;

registerApp(createNativeServices({ apiUrl, basemap: getDevBasemap(apiUrl) }));
