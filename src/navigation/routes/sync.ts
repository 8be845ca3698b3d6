import { PendingUploadsScreen } from '@/screens/sync/PendingUploadsScreen';

import type { RouteTable } from '../routeTable';

export interface SyncParams {
  PendingUploads: undefined;
}

export const syncRoutes: RouteTable<SyncParams> = {
  PendingUploads: { component: PendingUploadsScreen },
};
