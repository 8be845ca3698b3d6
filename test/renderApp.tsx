import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { MemoryServer } from './MemoryServer';
import { TestPhone } from './TestPhone';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { App } from '../src/App';
import { createAppRuntime } from '../src/store/appRuntime';

/** The tab view updates its state 32 ms after a change of tab. */
const TAB_TRANSITION_MS = 40;

const waitInAct = (delayMs = 0) =>
  act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));

/** Lets pending promises and their renders finish, and then the animation frames that those request. */
export async function flushUpdates() {
  await waitInAct();
  await waitInAct();
}

/** Unmounting it simulates the end of the app's process, which also stops the sync engine. */
export function AppProcess({ runtime, hasScreens = true }) {
  useEffect(() => () => void runtime.sessionStore.getState().workspace?.close(), [runtime]);
  return hasScreens && <App runtime={runtime} />;
}

/** Starts the app on `phone`'s current storage, as a launch does. */
export async function launchApp(phone) {
  render(<AppProcess runtime={createAppRuntime(phone.services)} />);
  await flushUpdates();
}

export async function relaunchApp(phone) {
  screen.unmount();
  await launchApp(phone);
}

/** Renders the whole app, signed in and synced with `store`. */
export async function renderApp({
  store = new MemoryStore(),
  memberId = store.ownerId,
  isConnected = true,
  server = new MemoryServer(store),
} = {}) {
  const phone = await new TestPhone(server).signIn(memberId);
  await phone.close();
  phone.setConnected(isConnected);
  await launchApp(phone);
  return { store, server, phone };
}

/** Presses the control with this accessible name. With a sheet open, that is the last match. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await flushUpdates();
}

export async function openTab(name) {
  await press(name, 'tab');
  await waitInAct(TAB_TRANSITION_MS);
}

export async function openMenuEntry(name) {
  await openTab('Más');
  await press(name);
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await flushUpdates();
}

export async function pressKeys(text) {
  for (const key of text) fireEvent.press(screen.getAllByLabelText(key).at(-1));
  await flushUpdates();
}

/** Types into the hidden field as a USB or Bluetooth scanner does, also under a sheet. */
export async function scanBarcode(text) {
  const field = (
    await screen.findAllByLabelText('Lector de códigos', { includeHiddenElements: true })
  ).at(-1);
  fireEvent.changeText(field, text.slice(0, 1));
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing', { nativeEvent: { text } });
  await flushUpdates();
}

/** Waits until exactly one element shows `text`. */
export async function expectSingleText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

/** Waits until at least one element shows `text`. */
export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}
