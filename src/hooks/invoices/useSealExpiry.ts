import { DAY_MS } from '@marchante/domain';

import { useWorkspace } from '../appContext';
import { useStoreProfile } from '../useDocuments';
import { useFormat } from '../useFormat';

const WARNING_PERIOD_MS = 30 * DAY_MS;

/** Undefined until the store has a seal certificate. */
export function useSealExpiry() {
  const { clock } = useWorkspace();
  const { issuer } = useStoreProfile();
  const { formatDate, getDate } = useFormat();
  if (!issuer) return undefined;
  const remainingMs = issuer.certificateExpiresAtMs - clock.getTimeMs();
  return {
    date: formatDate(getDate(issuer.certificateExpiresAtMs)),
    isExpired: remainingMs < 0,
    needsRenewal: remainingMs < WARNING_PERIOD_MS,
  };
}
