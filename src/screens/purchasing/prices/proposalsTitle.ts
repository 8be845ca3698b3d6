import type { PriceProposal } from '@marchante/domain';
import type { TFunction } from 'i18next';

import { countProposalProducts } from '@/hooks/purchasing/usePriceReview';

/** `Subieron 3 costos`, or `2 productos con pérdida` when no cost rose. */
export function getProposalsTitle(t: TFunction, proposals: readonly PriceProposal[]): string {
  const riseCount = countProposalProducts(proposals.filter((proposal) => proposal.rise));
  return riseCount > 0
    ? t('prices.review.riseTitle', { count: riseCount })
    : t('prices.review.lossTitle', { count: countProposalProducts(proposals) });
}
