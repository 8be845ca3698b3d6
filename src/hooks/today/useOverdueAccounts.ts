import { useMemo } from 'react';

import { readOverdueAccounts } from '@/store/today/attention';

import { useWorkspace } from '../appContext';
import { useDocumentReader } from '../inventory/useDocumentReader';

const ACCOUNT_COLLECTIONS = ['customers', 'balances', 'creditMovements'] as const;

export function useOverdueAccounts() {
  const workspace = useWorkspace();
  const documents = useDocumentReader(ACCOUNT_COLLECTIONS);
  return useMemo(() => readOverdueAccounts(workspace, documents), [workspace, documents]);
}
