import { PROFILE_ID, type CallableInput } from '@marchante/domain';

import { useServices, useWorkspace } from '../appContext';
import { useStoreProfile } from '../useDocuments';

/** The storefront's settings. `url` is undefined while it is unpublished. */
export function useStorefront() {
  const { storefrontBaseUrl } = useServices();
  const workspace = useWorkspace();
  const { storefront } = useStoreProfile();
  return {
    url: storefront?.isEnabled ? `${storefrontBaseUrl}/${storefront.slug}` : undefined,
    phoneNumber: storefront?.phoneNumber ?? null,

    /** Resolves once the phone holds the new settings, so that the switch never shows the previous value again. */
    async updateStorefront(changes: CallableInput<'updateStorefront'>): Promise<void> {
      await workspace.callFunction('updateStorefront', changes);
      await workspace.fetchDocument('profile', PROFILE_ID);
    },
  };
}
