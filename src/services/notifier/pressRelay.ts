import type { Notifier } from './types';

/** Passes presses to one handler, and keeps the last press while there is none. */
export function createPressRelay() {
  let currentHandler: ((payload: string) => void) | undefined;
  let pendingPayload: string | undefined;

  function emitPress(payload: string): void {
    pendingPayload = currentHandler ? undefined : payload;
    currentHandler?.(payload);
  }

  const onPress: Notifier['onPress'] = (handler) => {
    currentHandler = handler;
    if (pendingPayload !== undefined) emitPress(pendingPayload);
    return () => {
      currentHandler = undefined;
    };
  };

  return { emitPress, onPress };
}
