import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { MemoryStorage } from './memoryStorage';

export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the text of the input whose accessible name is `label`. */
export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await screen.findByLabelText(label);
}

/** Makes the next write to any storage fail, as on a full disk. */
export function failNextWrite() {
  jest.spyOn(MemoryStorage.prototype, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));
}
