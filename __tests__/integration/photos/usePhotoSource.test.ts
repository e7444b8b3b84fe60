import { renderHook, waitFor } from '@testing-library/react-native';
import { usePhotoSource } from '../../../src/hooks/photos/usePhotoSource';
import { createTestRuntime, createWrapper, TEST_USER } from '../../support/renderWithApp';

async function findHeaders(uri) {
  const wrapper = createWrapper(createTestRuntime({ user: TEST_USER }));
  const { result } = renderHook(() => usePhotoSource(uri), { wrapper });
  await waitFor(() => expect(result.current?.uri).toBe(uri));
  return result.current.headers;
}

describe('usePhotoSource', () => {
  it('adds the session token to a URL of the API', async () => {
    expect(await findHeaders('https://api.quanh.test/photos/1')).toEqual({
      Authorization: 'Bearer token-1',
    });
  });

  it.each(['https://api.quanh.test.example/photos/1', 'file:///cache/a.jpg'])(
    'adds no header to %s',
    async (uri) => {
      expect(await findHeaders(uri)).toBeUndefined();
    },
  );
});
