import {
  calculateUnitLoss,
  formatShortMoney,
  LABEL_ACCESS,
  PRICE_ROUNDING_STEPS_CENTS,
  type PriceProposal,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import type { PriceChoices } from '@/hooks/purchasing/priceReviewDraft';
import {
  countProposalProducts,
  usePriceReview,
  type PriceReviewRow,
} from '@/hooks/purchasing/usePriceReview';
import { useFeature, usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useTranslation } from '@/i18n/useTranslation';

import { PriceProposalRow } from './PriceProposalRow';
import { BelowCostCountWarning } from '../../shared/BelowCostWarning';
import { PriceSheet } from '../../shared/PriceSheet';

const EXACT_STEP_CENTS = 1;

/** Under a longer list the options would be off screen, so they render above it. */
const MAX_ROWS_ABOVE_OPTIONS = 4;

interface PriceReviewProps {
  title: string;
  proposals: readonly PriceProposal[];
  /** The member chose the change: it can stay unrounded, and needs no button to decline it. */
  isRequested?: boolean;
  /** Absent when the input must not be restored after a restart. */
  draftName?: string;
  draft?: PriceChoices;
  empty: ReactElement | null;
  /** Shown above the rows. */
  children: ReactNode;
}

/** Rounds the proposed prices, lets the member edit or skip each, and applies them in one step. */
export function PriceReview({
  title,
  proposals,
  isRequested,
  draftName,
  draft,
  empty,
  children,
}: PriceReviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const { showToast } = useFeedback();
  const [editedRow, setEditedRow] = useState<PriceReviewRow>();
  const [printsLabels, setPrintsLabels] = useState(false);
  const mayPrintLabels = usePermission(LABEL_ACCESS.permission);
  const labelFeature = useFeature(LABEL_ACCESS.feature);
  const review = usePriceReview(proposals, draftName, draft);
  const { rows, changedRows } = review;
  const { allowLeaving } = useDiscardGuard(review.hasTypedPrices, review.removeDraft);
  const lossRows = changedRows.filter(
    ({ presentation, priceCents, costCents }) =>
      costCents !== undefined && calculateUnitLoss({ ...presentation, priceCents }, costCents) > 0,
  );

  const undo = useAction((undoChanges: () => Promise<void>) => undoChanges());
  const apply = useAction(async () => {
    const applied = await review.applyPrices();
    if (!applied) return;
    const { changes, undoChanges } = applied;
    allowLeaving();
    closeScreen();
    const productIds = [...new Set(changes.map((change) => change.productId))];
    if (printsLabels) navigation.navigate('Labels', { productIds });
    showToast({
      message: t('prices.review.applied', { count: changes.length }),
      action: { label: t('common.undo'), onPress: () => void undo.run(undoChanges) },
    });
  });

  const options = (
    <Section title={t('prices.review.rounding')}>
      <SegmentedControl
        value={review.stepCents}
        onChange={review.setStepCents}
        choices={[
          ...(isRequested ? [{ value: EXACT_STEP_CENTS, label: t('prices.review.exact') }] : []),
          ...PRICE_ROUNDING_STEPS_CENTS.map((value) => ({
            value,
            label: formatShortMoney(value),
          })),
        ]}
      />
      {mayPrintLabels && labelFeature.isIncluded && (
        <RowGroup>
          <SwitchRow
            label={t('prices.review.printLabels')}
            value={printsLabels}
            onChange={setPrintsLabels}
          />
        </RowGroup>
      )}
    </Section>
  );
  const areOptionsAbove = rows.length > MAX_ROWS_ABOVE_OPTIONS;

  const actions = (
    <>
      <Button
        label={t('prices.review.apply', { count: changedRows.length })}
        isLoading={apply.isRunning}
        disabled={changedRows.length === 0}
        onPress={apply.run}
      />
      {!isRequested && (
        <Button
          variant="secondary"
          label={t('prices.review.skip')}
          onPress={() => navigation.goBack()}
        />
      )}
    </>
  );

  return (
    <Screen title={title} layout="fill" footer={rows.length > 0 && actions}>
      <CardList
        items={rows}
        getKey={(row) => row.key}
        renderRow={(row) => (
          <PriceProposalRow
            row={row}
            onToggle={() => review.toggleRow(row)}
            onEditPrice={() => setEditedRow(row)}
          />
        )}
        header={
          <Column>
            {children}
            {areOptionsAbove && options}
            {isRequested && (
              <BelowCostCountWarning productCount={countProposalProducts(lossRows)} />
            )}
          </Column>
        }
        footer={rows.length > 0 && !areOptionsAbove ? options : null}
        empty={empty}
      />
      {editedRow && (
        <PriceSheet
          product={editedRow.product}
          presentation={editedRow.presentation}
          confirmLabel={t('common.done')}
          onConfirm={(priceCents) => {
            review.setRowPrice(editedRow, priceCents);
            setEditedRow(undefined);
          }}
          onClose={() => setEditedRow(undefined)}
        />
      )}
    </Screen>
  );
}
