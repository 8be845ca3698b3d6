import { getItemTypeDefinition, type OutboxItem } from '@marchante/domain';
import { z } from 'zod';

import type { MemberCache } from './MemberCache';
import { Overlays } from './Overlays';
import type { SyncContext } from './types';

/** About as many items as a slow phone applies without a visible delay. */
const SLICE_ITEM_COUNT = 50;

/** The payload is not validated yet. One that throws is malformed, and the full replay reports it. */
function isDeferred(item: OutboxItem): boolean {
  try {
    return getItemTypeDefinition(item)?.isDeferredAtLaunch?.(item.payload) ?? false;
  } catch {
    return true;
  }
}

/** Applies the stored queue to the cache at launch: in part before the first screen, and then in full. */
export class QueueReplay {
  /** By item id, whether its payload passes its schema. */
  private readonly validity = new Map<string, boolean>();
  private readonly compiledSchemas = new Map<z.ZodType, z.ZodType>();

  constructor(
    private readonly context: SyncContext,
    private readonly cache: MemberCache,
  ) {}

  /** A long queue leaves out its items with `isDeferredAtLaunch`, and then `isComplete` is false. */
  replayForFirstScreen(): { overlays: Overlays; isComplete: boolean } {
    const { outbox } = this.context;
    const isComplete = !this.isQueueLong();
    const overlays = new Overlays(this.cache);
    for (const item of outbox.getItems()) {
      if (isComplete || !isDeferred(item)) this.addItem(overlays, item);
    }
    return { overlays, isComplete };
  }

  /** Pauses between slices. `onEnd` runs in the same task as the last item, so that no later one is missed. */
  async replayAll(isCancelled: () => boolean, onEnd: (overlays: Overlays) => void): Promise<void> {
    const overlays = new Overlays(this.cache);
    const { outbox, services } = this.context;
    const itemIds: string[] = [];
    for (const item of outbox.getItems()) {
      this.addItem(overlays, item);
      if (itemIds.push(item.id) % SLICE_ITEM_COUNT === 0) await services.device.sleep(0);
      if (isCancelled()) return;
    }
    // An upload can have settled some during a pause.
    overlays.removeItems(itemIds.filter((itemId) => !outbox.isQueued(itemId)));
    onEnd(overlays);
  }

  /** An item with a malformed payload is not shown. It still uploads, and the server reports it to the owner. */
  isValid(item: OutboxItem): boolean {
    const isValid = this.validity.get(item.id) ?? this.validatePayload(item);
    this.validity.set(item.id, isValid);
    return isValid;
  }

  getInvalidCount(): number {
    return [...this.validity.values()].filter((isValid) => !isValid).length;
  }

  private isQueueLong(): boolean {
    return this.context.outbox.getCounts().queuedCount > SLICE_ITEM_COUNT;
  }

  /** Compiling a schema costs about 50 validations, so only the deferred items of a long queue use one. */
  private validatePayload(item: OutboxItem): boolean {
    const schema = getItemTypeDefinition(item)?.payloadSchema;
    if (!schema) return false;
    const shouldCompile = this.isQueueLong() && isDeferred(item);
    return z.validate(shouldCompile ? this.getCompiledSchema(schema) : schema, item.payload);
  }

  private getCompiledSchema(schema: z.ZodType): z.ZodType {
    const compiledSchema = this.compiledSchemas.get(schema) ?? z.compile(schema);
    this.compiledSchemas.set(schema, compiledSchema);
    return compiledSchema;
  }

  private addItem(overlays: Overlays, item: OutboxItem): void {
    if (!item.isRejected && this.isValid(item)) overlays.addItem(item);
  }
}
