import type { AccessRule } from '@marchante/domain';
import type { ComponentType } from 'react';

/** A route is absent without its permission, and shows a lock without its feature. */
export interface RouteDefinition extends AccessRule {
  component: ComponentType;
}

export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;
