import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

/** Two presses with no render between them. */
export async function pressTwice(name) {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

/** Leaves the drafts as a crash would, between a saved item and the removal of its draft. */
export function failDraftWrites({ storage }) {
  storage.beforeWrite = (key) => {
    if (key.includes('/drafts/')) throw new Error(`The write of ${key} failed`);
  };
}
