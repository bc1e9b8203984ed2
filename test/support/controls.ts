import { act, fireEvent, screen } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';

/** Matches the whole label, or the part before a comma. */
function createLabelPattern(label: string): RegExp {
  return new RegExp(`^${escapeRegExp(label)}(,|$)`);
}

export function getControl(label: string) {
  return screen.getByLabelText(createLabelPattern(label));
}

export function queryControl(label: string) {
  return screen.queryByLabelText(createLabelPattern(label));
}

/** React Query notifies screens of a finished write in a zero-delay timer. Requires `jest.useFakeTimers()`. */
export function flushUpdates(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(1));
}

/** Presses the controls one after another, and waits for what each of them saves. */
export async function pressControls(...labels: string[]): Promise<void> {
  for (const label of labels) {
    fireEvent.press(getControl(label));
    await flushUpdates();
  }
}
