import type { CallableInput, CallableName } from '@marchante/domain';
import { useMutation } from '@tanstack/react-query';

import { useWorkspace } from './appContext';

/** A callable function as a mutation. With no connection it fails at once with `offline`. */
export function useCallable<Name extends CallableName>(name: Name) {
  const workspace = useWorkspace();
  return useMutation({
    mutationFn: (input: CallableInput<Name>) => workspace.callFunction(name, input),
  });
}
