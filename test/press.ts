import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the first button with this name once it appears, and flushes the promises that follow. */
export async function pressButton(name) {
  const [button] = await screen.findAllByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}
