import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { ATTENTION_COLLECTIONS, readAttention, type Attention } from '@/store/today/attention';

import { useWorkspace } from '../appContext';

export type { Attention };

/** Returns a function that cancels the call. */
function runAfterNextFrame(callback: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const frameId = requestAnimationFrame(() => {
    timeout = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frameId);
    clearTimeout(timeout);
  };
}

/**
 * Undefined until its first read. A read grows with the store, so it follows the frame that shows the screen,
 * and a screen in the background makes none.
 */
export function useAttention(): Attention | undefined {
  const workspace = useWorkspace();
  const [attention, setAttention] = useState<Attention>();

  useFocusEffect(
    useCallback(() => {
      const scheduleRead = () => runAfterNextFrame(() => setAttention(readAttention(workspace)));
      let cancelRead = scheduleRead();
      const subscriptions = ATTENTION_COLLECTIONS.map((collection) =>
        workspace.documents.subscribe(collection, () => {
          cancelRead();
          cancelRead = scheduleRead();
        }),
      );
      return () => {
        cancelRead();
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    }, [workspace]),
  );
  return attention;
}
