import { screen } from '@testing-library/react-native';
import { MemoryItem } from '../../../src/components/places/MemoryItem';
import { pressButton } from '../../support/interactions';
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
  it.each([
    ['Delete', 1],
    ['Cancel', 0],
  ])('after the answer "%s" sends %i deletion request', async (answer, expectedCount) => {
    const { requests } = await renderMemory();

    await pressButton('Delete this memory');
    await pressButton(answer);

    expect(requests.filter(({ route }) => route === 'DELETE /memories/memory-1')).toHaveLength(
      expectedCount,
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
