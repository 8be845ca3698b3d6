import { ProductRowCache, type CollectionName, type ImportInput } from '@marchante/domain';
import type { TFunction } from 'i18next';

import type { ProgressListener } from './importSteps';
import { planStoreImport, type ImportPlan } from './planStoreImport';
import type { Workspace } from '../Workspace';

/** Planning yields the thread to the screen after this long. */
const MAX_BLOCKING_MS = 100;

class PlanningCancelledError extends Error {}

/** The collections that the plan of `input` reads. A sale changes only `stock` and `balances`. */
function listPlannedCollections({ table, mapping }: ImportInput): CollectionName[] {
  if (table.kind === 'customers') return ['customers', 'balances'];
  const collections: CollectionName[] = ['products', 'costVersions', 'promotions', 'suppliers'];
  return mapping.stock === undefined ? collections : [...collections, 'stock'];
}

/** Plans one screen's imports without blocking it, and reuses the last plan while nothing that it read has changed. */
export class ImportPlanner {
  private readonly rowCache = new ProductRowCache();
  private last: { dependencies: unknown[]; plan: ImportPlan } | undefined;
  private runId = 0;

  constructor(
    private readonly workspace: Workspace,
    private readonly t: TFunction,
  ) {}

  /** Resolves with undefined when a later call or `cancelPlanning` stops it. A short run reports no progress. */
  async planImport(
    input: ImportInput,
    onProgress: ProgressListener,
  ): Promise<ImportPlan | undefined> {
    const onSlice = this.startRun(onProgress);
    const dependencies = this.listDependencies(input);
    if (this.last?.dependencies.every((value, index) => value === dependencies[index]))
      return this.last.plan;
    try {
      const { workspace, t, rowCache } = this;
      const plan = await planStoreImport(workspace, input, t, { onSlice, rowCache });
      this.last = { dependencies, plan };
      return plan;
    } catch (error) {
      if (error instanceof PlanningCancelledError) return undefined;
      throw error;
    }
  }

  cancelPlanning(): void {
    this.runId++;
  }

  /** Cancels the previous run, and returns the new one's slice listener. */
  private startRun(onProgress: ProgressListener) {
    const { device } = this.workspace.services;
    const runId = ++this.runId;
    let resumedAtMs = device.getUptimeMs();
    return async (ratio: number) => {
      if (device.getUptimeMs() - resumedAtMs >= MAX_BLOCKING_MS) {
        onProgress(ratio);
        await device.sleep(0);
        resumedAtMs = device.getUptimeMs();
      }
      if (runId !== this.runId) throw new PlanningCancelledError();
    };
  }

  /** `getDocuments` returns the same array until its collection changes. */
  private listDependencies(input: ImportInput): unknown[] {
    const { documents } = this.workspace;
    return [
      input.table,
      JSON.stringify([input.mapping, input.answers]),
      this.workspace.getProfile().plan,
      ...listPlannedCollections(input).map((collection) => documents.getDocuments(collection)),
    ];
  }
}
