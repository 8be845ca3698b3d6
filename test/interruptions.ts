import { buildAppOrderUrl } from '@marchante/domain';
import { act } from '@testing-library/react-native';

import { flushUpdates } from './renderApp';

/** Blocks the phone's outbox writes, as slow storage does. Returns the function that lets them finish. */
export function pauseOutboxWrites({ storage }) {
  const setItem = storage.setItem.bind(storage);
  let resolvePause;
  const pause = new Promise((resolve) => (resolvePause = resolve));
  storage.setItem = async (key, value) => {
    if (key.includes('/outbox/')) await pause;
    return setItem(key, value);
  };
  return async () => {
    await act(async () => resolvePause());
    await flushUpdates();
  };
}

/** Runs `change` on the server's documents, as another phone's upload does, and waits for the download. */
export async function applyRemoteChange(change) {
  await act(async () => void change());
  await flushUpdates();
}

export async function openLink(phone, url) {
  act(() => phone.openLink(url));
  await flushUpdates();
}

/** Opens the screen of an invalid storefront order over the current one. */
export const openCoveringScreen = (phone) =>
  openLink(phone, buildAppOrderUrl({ slug: 'luna', orderText: '' }));
