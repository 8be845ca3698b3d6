import {
  buildPriceUpdates,
  formatMoney,
  proposeMarginPrices,
  roundProposedPrice,
  type Cents,
  type DocumentReader,
  type OrderLine,
  type PriceChange,
  type PriceProposal,
} from '@marchante/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { submitProductChanges } from '@/store/catalog/submitProductChanges';

import { useWorkspace } from '../appContext';
import { useFeedback } from '../useFeedback';

const MAX_LISTED_CONFLICT_COUNT = 4;

/** The prices proposed from the costs of a delivery's products. */
export function proposeDeliveryPrices(
  lines: readonly OrderLine[],
  documents: DocumentReader,
): PriceProposal[] {
  const products = [...new Set(lines.map((line) => line.productId))].flatMap(
    (productId) => documents.getDocument('products', productId) ?? [],
  );
  return proposeMarginPrices(products, documents);
}

export const countProposalProducts = (proposals: readonly PriceProposal[]) =>
  new Set(proposals.map(({ product }) => product.id)).size;

export interface PriceReviewRow extends PriceProposal {
  key: string;
  /** The rounded target, or what the member typed. */
  priceCents: Cents;
  isSelected: boolean;
}

const toPriceChange = (
  { product, presentation }: PriceProposal,
  priceCents: Cents,
): PriceChange => ({
  productId: product.id,
  presentationId: presentation.id,
  priceCents,
});

/** The member's choices over `proposals`. Every row starts selected. */
export function usePriceReview(proposals: readonly PriceProposal[], stepCents: number) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { askConfirmation, showToast } = useFeedback();
  const [excludedKeys, setExcludedKeys] = useState<Record<string, boolean>>({});
  const [typedPrices, setTypedPrices] = useState<Record<string, Cents>>({});

  const rows = useMemo(
    () =>
      proposals.map((proposal): PriceReviewRow => {
        const key = `${proposal.product.id}/${proposal.presentation.id}`;
        const priceCents = typedPrices[key] ?? roundProposedPrice(proposal, stepCents);
        return { ...proposal, key, priceCents, isSelected: !excludedKeys[key] };
      }),
    [proposals, stepCents, typedPrices, excludedKeys],
  );
  const changedRows = rows.filter(
    (row) => row.isSelected && row.priceCents !== row.presentation.priceCents,
  );

  const savePrices = (changes: PriceChange[]) =>
    submitProductChanges(workspace, buildPriceUpdates(changes, workspace.documents));

  const getCurrentPrice = ({ product, presentation }: PriceProposal) =>
    (
      workspace.documents.getDocument('products', product.id)?.presentations[presentation.id] ??
      presentation
    ).priceCents;

  /** Whether someone else has changed the price since the review opened. A failed attempt leaves the row's own. */
  const hasConflict = (row: PriceReviewRow) =>
    ![row.presentation.priceCents, row.priceCents].includes(getCurrentPrice(row));

  async function confirmConflicts(): Promise<boolean> {
    const conflicts = changedRows.filter(hasConflict);
    if (conflicts.length === 0) return true;
    const lines = conflicts.slice(0, MAX_LISTED_CONFLICT_COUNT).map((row) =>
      t('prices.review.conflict.line', {
        name: row.product.name,
        current: formatMoney(getCurrentPrice(row)),
        price: formatMoney(row.priceCents),
      }),
    );
    const hiddenCount = conflicts.length - lines.length;
    if (hiddenCount > 0) lines.push(t('prices.review.conflict.more', { count: hiddenCount }));
    return askConfirmation({
      title: t('prices.review.conflict.title', { count: conflicts.length }),
      message: lines.join('\n'),
      confirmLabel: t('prices.review.conflict.confirm'),
    });
  }

  /** A price that has changed again since stays. */
  async function restorePrices(replacements: { row: PriceReviewRow; previousCents: Cents }[]) {
    const restored = replacements.filter(({ row }) => getCurrentPrice(row) === row.priceCents);
    await savePrices(restored.map(({ row, previousCents }) => toPriceChange(row, previousCents)));
    const keptCount = replacements.length - restored.length;
    if (keptCount > 0) showToast({ message: t('prices.review.keptLater', { count: keptCount }) });
  }

  return {
    rows,
    changedRows,
    hasTypedPrices: Object.keys(typedPrices).length > 0,
    toggleRow: ({ key, isSelected }: PriceReviewRow) =>
      setExcludedKeys((current) => ({ ...current, [key]: isSelected })),
    setRowPrice({ key }: PriceReviewRow, priceCents: Cents): void {
      setTypedPrices((current) => ({ ...current, [key]: priceCents }));
      setExcludedKeys((current) => ({ ...current, [key]: false }));
    },

    /** Resolves with the prices that changed and their undo, or with undefined when the member declines. */
    async applyPrices() {
      if (!(await confirmConflicts())) return undefined;
      const changes = changedRows.map((row) => toPriceChange(row, row.priceCents));
      const replacements = changedRows.map((row) => ({
        row,
        previousCents: hasConflict(row) ? getCurrentPrice(row) : row.presentation.priceCents,
      }));
      await savePrices(changes);
      return { changes, undoChanges: () => restorePrices(replacements) };
    },
  };
}
