import { act, fireEvent, screen } from '@testing-library/react-native';

const DIALOG_ANIMATION_MS = 400;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Presses the topmost button named `name`, and runs the fake timers until its effects are done. */
export async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime(DIALOG_ANIMATION_MS);
  // A dialog resolves when the first `act` ends, and its caller may then open another.
  await advanceTime(DIALOG_ANIMATION_MS);
}
