import { useSession } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';

import { RecoveryScreen } from '../shared/RecoveryScreen';

/** Shown after a change of member or permissions whose workspace could not be loaded. */
export function LoadFailureScreen() {
  const restoration = useAction(useSession((state) => state.restoreSession));
  return <RecoveryScreen resetErrorBoundary={() => void restoration.run()} />;
}
