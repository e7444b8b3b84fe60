import getAppConfig, { buildAppConfig } from '../../app.config';
import easConfig from '../../eas.json';

function setEnvironment(settings) {
  jest.replaceProperty(process, 'env', settings);
}

afterEach(() => jest.restoreAllMocks());

it('names a missing setting of a production build', () => {
  setEnvironment({ EXPO_PUBLIC_API_URL: 'https://quanh.test' });

  expect(getAppConfig).toThrow('Missing settings: EXPO_PUBLIC_MAPBOX_TOKEN');
});

it('needs no setting under the development profile', () => {
  setEnvironment(easConfig.build.development.env);

  expect(getAppConfig().slug).toBe('quanh');
});

it("associates the app with the API's host", () => {
  const config = buildAppConfig({ rootPath: '.', apiUrl: 'https://quanh.test' });

  expect(config.ios.associatedDomains).toEqual(['applinks:quanh.test']);
});
