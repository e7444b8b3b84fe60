import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MemoryItem } from '../../../src/components/places/MemoryItem';
import { dialogStore } from '../../../src/stores/dialogStore';
import { createTestRuntime, renderWithApp, TEST_USER } from '../../support/renderWithApp';

async function renderMemory(fields = {}) {
  const runtime = createTestRuntime({
    user: TEST_USER,
    routes: { 'DELETE /memories/.+': () => null },
  });
  const memory = {
    id: 'memory-1',
    author: TEST_USER,
    text: 'My first bowl of chè',
    photoUrl: null,
    createdAt: '2027-01-10T10:00:00Z',
    isMine: true,
    ...fields,
  };
  renderWithApp(<MemoryItem memory={memory} />, runtime);
  await screen.findByText(memory.text);
  return runtime;
}

describe('MemoryItem', () => {
  it("deletes the user's own memory after a confirmation", async () => {
    const { stores, requests } = await renderMemory();

    fireEvent.press(screen.getByRole('button', { name: 'Delete this memory' }));
    await act(async () => stores.get(dialogStore).getState().requests.at(-1).resolve('confirm'));

    await waitFor(() =>
      expect(requests.map(({ route }) => route)).toContain('DELETE /memories/memory-1'),
    );
  });

  it("offers a report, and no deletion, on another user's memory", async () => {
    await renderMemory({ isMine: false });

    expect(screen.getByRole('button', { name: 'Report this memory' })).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Delete this memory' })).toBeNull();
  });

  it('names a deleted author "Former explorer"', async () => {
    await renderMemory({ author: null, isMine: false });

    expect(screen.getByText('Former explorer')).toBeTruthy();
  });
});
