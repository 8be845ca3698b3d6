import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import { useStorefront } from './useStorefront';
import { useWorkspace } from '../appContext';
import { useCallable } from '../useCallable';

/**
 * The storefront's address in the app's theme and language. It is undefined until this phone's queued
 * changes have reached the public catalog.
 */
export function usePreviewUrl() {
  const { i18n } = useTranslation();
  const { engine } = useWorkspace();
  const theme = useTheme().dark ? 'dark' : 'light';
  const { url } = useStorefront();
  const refreshStorefront = useCallable('refreshStorefront').mutateAsync;
  const { mutate, data, error } = useMutation({
    async mutationFn() {
      await engine.syncNow();
      return refreshStorefront({});
    },
  });
  useEffect(() => mutate(), [mutate]);

  return {
    url: url && data && `${url}?theme=${theme}&lang=${i18n.language}&preview=${data.refreshedAtMs}`,
    error,
    reload: () => mutate(),
  };
}
