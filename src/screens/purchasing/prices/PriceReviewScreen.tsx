import {
  FALLBACK_MARGIN_PERCENT,
  listProductsSoldAtLoss,
  proposeMarginPrices,
  sortByName,
} from '@marchante/domain';
import { useState } from 'react';

import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useWorkspace } from '@/hooks/appContext';
import { PRICE_REVIEW_DRAFT_TYPE, type PriceChoices } from '@/hooks/purchasing/priceReviewDraft';
import { usePriceChange } from '@/hooks/purchasing/usePriceChange';
import { countProposalProducts, proposeDeliveryPrices } from '@/hooks/purchasing/usePriceReview';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { PercentagePrices } from './PercentagePrices';
import { PriceReview } from './PriceReview';
import { getProposalsTitle } from './proposalsTitle';
import { UnfinishedPrices } from './UnfinishedPrices';
import { ListPlaceholder } from '../../inventory/ListPlaceholder';
import { FormDraftLoader } from '../../shared/FormDraftLoader';

export function PriceReviewScreen() {
  const { t } = useTranslation();
  const params = useScreenParams<'PriceReview'>();
  const { isLoaded, unfinishedChange } = usePriceChange();
  if (useIsLoadingDocuments() || !isLoaded)
    return (
      <Screen title={t('prices.review.title')}>
        <SkeletonRows />
      </Screen>
    );
  if (unfinishedChange) return <UnfinishedPrices change={unfinishedChange} />;
  // It has no draft: a restored percentage would compound one that another phone has applied since.
  if (params.type === 'percentage') return <PercentagePrices supplierId={params.supplierId} />;

  const orderId = params.type === 'delivery' ? params.purchaseOrderId : undefined;
  const draftName = `priceReview.${orderId ?? 'loss'}`;
  return (
    <FormDraftLoader
      name={draftName}
      type={PRICE_REVIEW_DRAFT_TYPE}
      title={t('prices.review.title')}
    >
      {(draft) => <MarginPrices orderId={orderId} draftName={draftName} draft={draft} />}
    </FormDraftLoader>
  );
}

interface MarginPricesProps {
  orderId: string | undefined;
  draftName: string;
  draft: PriceChoices | undefined;
}

/** The prices of a delivery's products, or without `orderId`, of the products sold at a loss. */
function MarginPrices({ orderId, draftName, draft }: MarginPricesProps) {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  // The rows are read once, so that they stay in place while their prices are saved.
  const [proposals] = useState(() => {
    if (orderId) {
      const lines = documents.getDocument('purchaseOrders', orderId)?.receipt?.lines ?? [];
      return proposeDeliveryPrices(lines, documents);
    }
    const products = listProductsSoldAtLoss(documents.getDocuments('products'), documents);
    return proposeMarginPrices(sortByName(products), documents);
  });
  const fallbackCount = proposals.filter((proposal) => proposal.isFallback).length;

  function getTitle(): string {
    if (proposals.length === 0) return t('prices.review.title');
    if (orderId) return getProposalsTitle(t, proposals);
    return t('prices.review.lossTitle', { count: countProposalProducts(proposals) });
  }

  function getHintName() {
    if (fallbackCount === 0) return 'kept';
    return fallbackCount === proposals.length ? 'fallback' : 'mixed';
  }

  return (
    <PriceReview
      title={getTitle()}
      proposals={proposals}
      draftName={draftName}
      draft={draft}
      empty={
        <ListPlaceholder>
          <EmptyState
            icon="check"
            tone="success"
            title={t('prices.review.emptyTitle')}
            message={t('prices.review.emptyMessage')}
          />
        </ListPlaceholder>
      }
    >
      {proposals.length > 0 && (
        <Text color="secondary">
          {t(`prices.review.hints.${getHintName()}`, { percent: FALLBACK_MARGIN_PERCENT })}
        </Text>
      )}
    </PriceReview>
  );
}
