import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useDialog } from '../../../src/hooks/useDialog';
import { createTestRuntime, createWrapper } from '../../support/renderWithApp';

it('resolves to the chosen option once the dialog has closed', async () => {
  const handleAnswer = jest.fn();
  const { result } = renderHook(useDialog, { wrapper: createWrapper(createTestRuntime()) });
  const dialog = { title: 'Add a photo', options: [{ value: 'gallery', label: 'Gallery' }] };
  act(() => void result.current.chooseOption(dialog).then(handleAnswer));

  fireEvent.press(screen.getByRole('button', { name: 'Gallery' }));

  await waitFor(() => expect(handleAnswer).toHaveBeenCalledWith('gallery'));
});
