import { PROFILE_ID } from '@marchante/domain';
import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../appContext';
import { useCallable } from '../useCallable';
import { useStoreProfile } from '../useDocuments';
import { useRefreshDocument } from '../useRefreshDocument';
import { useSyncStatus } from '../useSyncStatus';

/** The shop's Mercado Pago account and its Point terminals. */
export function useTerminalAccount() {
  const { services, backend, storeId } = useWorkspace();
  const { terminal } = useStoreProfile();
  const isConnected = useSyncStatus((status) => status.isConnected);
  const refreshDocument = useRefreshDocument();
  const startConnection = useCallable('startTerminalConnection');
  const select = useCallable('selectTerminal');
  const disconnect = useCallable('disconnectTerminalAccount');
  const terminals = useQuery({
    queryKey: ['terminals', storeId],
    enabled: isConnected && terminal !== null,
    queryFn: async () => (await backend.callFunction('listTerminals', {})).terminalIds,
    gcTime: 0,
  });

  return {
    terminal,
    terminals,
    /** Resolves with whether an account is connected afterwards. */
    async connectAccount() {
      const { authorizationUrl } = await startConnection.mutateAsync({});
      await services.browser.openSession(authorizationUrl);
      const isLinked = Boolean((await refreshDocument('profile', PROFILE_ID))?.terminal);
      if (isLinked) await terminals.refetch();
      return isLinked;
    },
    async selectTerminal(terminalId: string) {
      const result = await select.mutateAsync({ terminalId });
      await refreshDocument('profile', PROFILE_ID);
      return result;
    },
    async disconnectAccount() {
      await disconnect.mutateAsync({});
      await refreshDocument('profile', PROFILE_ID);
    },
  };
}
