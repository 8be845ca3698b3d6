import {
  buildPriceUpdates,
  proposeMarginPrices,
  roundProposedPrice,
  type Cents,
  type DocumentReader,
  type OrderLine,
  type PriceChange,
  type PriceProposal,
} from '@marchante/domain';
import { useMemo, useState } from 'react';

import { submitProductChanges } from '@/store/catalog/submitProductChanges';

import { useWorkspace } from '../appContext';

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
  const workspace = useWorkspace();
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

    /** Resolves with the product and presentation ids of the prices that changed, and their undo. */
    async applyPrices() {
      const changes = changedRows.map((row) => toPriceChange(row, row.priceCents));
      const previousPrices = changedRows.map((row) =>
        toPriceChange(row, row.presentation.priceCents),
      );
      await savePrices(changes);
      return { changes, undoChanges: () => savePrices(previousPrices) };
    },
  };
}
