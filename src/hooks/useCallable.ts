import { AppError, type CallableInput, type CallableName } from '@marchante/domain';
import { useMutation } from '@tanstack/react-query';

import { useWorkspace } from './appContext';

/** A callable function as a mutation. With no connection it fails at once with `offline`. */
export function useCallable<Name extends CallableName>(name: Name) {
  const { backend, engine } = useWorkspace();
  return useMutation({
    mutationFn: async (input: CallableInput<Name>) => {
      if (!engine.status.getState().isConnected) throw new AppError('offline');
      return backend.callFunction(name, input);
    },
  });
}
