import { PROFILE_ID, type CallableInput } from '@marchante/domain';

import { useServices, useWorkspace } from '../appContext';
import { useCallable } from '../useCallable';
import { useStoreProfile } from '../useDocuments';

/** The storefront's settings. `url` is undefined while it is unpublished. */
export function useStorefront() {
  const { storefrontBaseUrl } = useServices();
  const { backend, engine } = useWorkspace();
  const { storefront } = useStoreProfile();
  const { mutateAsync } = useCallable('updateStorefront');
  return {
    url: storefront?.isEnabled ? `${storefrontBaseUrl}/${storefront.slug}` : undefined,
    phoneNumber: storefront?.phoneNumber ?? null,

    /** Resolves once the phone holds the new settings, so that the switch never jumps back. */
    async updateStorefront(changes: CallableInput<'updateStorefront'>): Promise<void> {
      await mutateAsync(changes);
      const profile = await backend.getDocument('profile', PROFILE_ID);
      if (profile) await engine.cacheDocuments('profile', [profile]);
    },
  };
}
