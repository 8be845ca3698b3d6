import { PROFILE_ID } from '@marchante/domain';
import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '../appContext';
import { useCallable } from '../useCallable';
import { useStoreProfile } from '../useDocuments';
import { useSyncStatus } from '../useSyncStatus';

/** The shop's Mercado Pago account and its Point terminals. */
export function useTerminalAccount() {
  const workspace = useWorkspace();
  const { services, storeId } = workspace;
  const { terminal } = useStoreProfile();
  const isConnected = useSyncStatus((status) => status.isConnected);
  const startConnection = useCallable('startTerminalConnection');
  const select = useCallable('selectTerminal');
  const disconnect = useCallable('disconnectTerminalAccount');
  const terminals = useQuery({
    queryKey: ['terminals', storeId],
    enabled: isConnected && terminal !== null,
    queryFn: async () => (await workspace.callFunction('listTerminals', {})).terminalIds,
    gcTime: 0,
  });

  return {
    terminal,
    terminals,
    /** Resolves with whether an account is connected afterwards. */
    async connectAccount() {
      const { authorizationUrl } = await startConnection.mutateAsync({});
      await services.browser.openSession(authorizationUrl);
      const isLinked = Boolean((await workspace.fetchDocument('profile', PROFILE_ID))?.terminal);
      if (isLinked) await terminals.refetch();
      return isLinked;
    },
    async selectTerminal(terminalId: string) {
      const result = await select.mutateAsync({ terminalId });
      await workspace.fetchDocument('profile', PROFILE_ID);
      return result;
    },
    async disconnectAccount() {
      await disconnect.mutateAsync({});
      await workspace.fetchDocument('profile', PROFILE_ID);
    },
  };
}
