import type { RouteTable } from '../routeTable';

export interface SyncParams {
  PendingUploads: undefined;
}

export const syncRoutes: RouteTable<SyncParams> = {};
