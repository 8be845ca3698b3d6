import type { AccessRule } from '@marchante/domain';
import type { ComponentType } from 'react';

/** A route is absent without its permission, and shows a lock without its feature. */
export interface RouteDefinition extends AccessRule {
  component: ComponentType;
  /** Selling needs no figure of the queued sales, so it opens before a launch has applied them. */
  opensBeforeQueue?: true;
}

export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;
