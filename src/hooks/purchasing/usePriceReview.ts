import {
  formatMoney,
  PRICE_ROUNDING_STEPS_CENTS,
  proposeMarginPrices,
  roundProposedPrice,
  type Cents,
  type DocumentReader,
  type OrderLine,
  type PriceProposal,
} from '@marchante/domain';
import { useMemo, useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { reverseReplacements, type PriceReplacement } from '@/store/catalog/priceChangeStore';

import { getPriceRowKey, type PriceChoices } from './priceReviewDraft';
import { usePriceChange } from './usePriceChange';
import { useWorkspace } from '../appContext';
import { useFeedback } from '../useFeedback';
import { useDraftStorage } from '../useFormDraft';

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

/** The member's choices over `proposals`. Every row starts selected. With `draftName`, typed prices outlast a restart. */
export function usePriceReview(
  proposals: readonly PriceProposal[],
  draftName: string | undefined,
  draft: PriceChoices | undefined,
) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { askConfirmation, showToast } = useFeedback();
  const { replacePrices } = usePriceChange();
  const [stepCents, setStepCents] = useState(draft?.stepCents ?? PRICE_ROUNDING_STEPS_CENTS[0]);
  const [excludedKeys, setExcludedKeys] = useState(draft?.excludedKeys ?? {});
  const [typedPrices, setTypedPrices] = useState(draft?.typedPrices ?? {});
  const hasTypedPrices = Object.keys(typedPrices).length > 0;
  const { removeDraft } = useDraftStorage(
    draftName,
    hasTypedPrices ? { stepCents, typedPrices, excludedKeys } : null,
  );

  const rows = useMemo(
    () =>
      proposals.map((proposal): PriceReviewRow => {
        const key = getPriceRowKey(proposal.product.id, proposal.presentation.id);
        const priceCents = typedPrices[key] ?? roundProposedPrice(proposal, stepCents);
        return { ...proposal, key, priceCents, isSelected: !excludedKeys[key] };
      }),
    [proposals, stepCents, typedPrices, excludedKeys],
  );
  const changedRows = rows.filter(
    (row) => row.isSelected && row.priceCents !== row.presentation.priceCents,
  );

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
  async function restorePrices(replacements: PriceReplacement[]): Promise<void> {
    const keptCount =
      replacements.length - (await replacePrices(reverseReplacements(replacements)));
    if (keptCount > 0) showToast({ message: t('prices.review.keptLater', { count: keptCount }) });
  }

  return {
    rows,
    changedRows,
    stepCents,
    hasTypedPrices,
    removeDraft,
    setStepCents,
    toggleRow: ({ key, isSelected }: PriceReviewRow) =>
      setExcludedKeys((current) => ({ ...current, [key]: isSelected })),
    setRowPrice({ key }: PriceReviewRow, priceCents: Cents): void {
      setTypedPrices((current) => ({ ...current, [key]: priceCents }));
      setExcludedKeys((current) => ({ ...current, [key]: false }));
    },

    /** Resolves with the prices that changed and their undo, or with undefined when the member declines. */
    async applyPrices() {
      if (!(await confirmConflicts())) return undefined;
      const changes = changedRows.map((row) => ({
        productId: row.product.id,
        presentationId: row.presentation.id,
        previousCents: hasConflict(row) ? getCurrentPrice(row) : row.presentation.priceCents,
        priceCents: row.priceCents,
      }));
      await replacePrices(changes);
      removeDraft();
      return { changes, undoChanges: () => restorePrices(changes) };
    },
  };
}
