import { act, fireEvent, screen } from '@testing-library/react-native';

/**
 * Presses the last button named `name`, which is a dialog's while one is open,
 * and lets the work that it starts settle.
 */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  // Not returned: the handler's promise may wait for a later press.
  await act(async () => {
    fireEvent.press(buttons[buttons.length - 1]);
  });
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** The body of a 400 that refuses `fields`. */
export function buildValidationError(fields: Record<string, string>) {
  return { code: 'validation_error', message: 'Invalid input.', fields };
}
