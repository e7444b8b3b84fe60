import { act, fireEvent, screen } from '@testing-library/react-native';

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Presses the topmost button named `name`, then runs the fake timers past a dialog's animation. */
export async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime(500);
}
