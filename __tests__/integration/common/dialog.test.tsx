import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useDialog } from '../../../src/hooks/useDialog';
import { createTestRuntime, createWrapper } from '../../support/renderWithApp';

function renderDialogs() {
  const { result } = renderHook(useDialog, { wrapper: createWrapper(createTestRuntime()) });
  return (confirmLabel) => {
    const onAnswer = jest.fn();
    act(() => void result.current.askConfirmation({ title: 'Sure?', confirmLabel }).then(onAnswer));
    return onAnswer;
  };
}

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(1000));

it('keeps the first answer when a second tap lands during the closing animation', async () => {
  const onAnswer = renderDialogs()('Delete');
  await finishAnimations();

  fireEvent.press(screen.getByText('Delete'));
  fireEvent.press(screen.getByText('Cancel'));
  await finishAnimations();

  expect(onAnswer.mock.calls).toEqual([[true]]);
});

it('shows a question that was asked during the closing animation, unanswered', async () => {
  const askQuestion = renderDialogs();
  askQuestion('Post');
  await finishAnimations();

  fireEvent.press(screen.getByText('Post'));
  const onSecondAnswer = askQuestion('Delete');
  await finishAnimations();

  expect(screen.getByText('Delete')).toBeOnTheScreen();
  expect(onSecondAnswer).not.toHaveBeenCalled();
});

it('resolves to the chosen option once the dialog has closed', async () => {
  const handleAnswer = jest.fn();
  const { result } = renderHook(useDialog, { wrapper: createWrapper(createTestRuntime()) });
  const dialog = { title: 'Add a photo', options: [{ value: 'gallery', label: 'Gallery' }] };
  act(() => void result.current.chooseOption(dialog).then(handleAnswer));

  fireEvent.press(screen.getByRole('button', { name: 'Gallery' }));

  await waitFor(() => expect(handleAnswer).toHaveBeenCalledWith('gallery'));
});
