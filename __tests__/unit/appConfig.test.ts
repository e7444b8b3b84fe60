import getProductionConfig from '../../app.config';

function setEnvironment(settings) {
  jest.replaceProperty(process, 'env', settings);
}

afterEach(() => jest.restoreAllMocks());

it('names a missing setting of a production build', () => {
  setEnvironment({ EXPO_PUBLIC_API_URL: 'https://quanh.test' });

  expect(getProductionConfig).toThrow('Missing settings: EXPO_PUBLIC_MAPBOX_TOKEN');
});
