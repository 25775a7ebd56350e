import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the button `name` twice before any timer runs, as a busy phone delivers a double tap. */
export async function pressTwice(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
}
