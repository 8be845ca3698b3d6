import { formatMoney, isProfitKnown, type BestSeller, type SalesReport } from '@marchante/domain';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useTranslation } from '@/i18n/useTranslation';

import { ProductPicture } from '../shared/ProductPicture';

function BestSellerRow({ productId, baseQuantityMilli, revenueCents }: BestSeller) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const product = useDocument('products', productId);
  return (
    <ListRow
      leading={<ProductPicture product={product} />}
      title={product?.name ?? t('sales.reports.unknownProduct')}
      subtitle={product && formatStock(baseQuantityMilli, product.baseUnit)}
      value={formatMoney(revenueCents)}
    />
  );
}

export function BestSellerList({ bestSellers }: Pick<SalesReport, 'bestSellers'>) {
  const { t } = useTranslation();
  if (bestSellers.length === 0) return null;
  return (
    <Section title={t('sales.reports.bestSellers')}>
      <RowGroup>
        {bestSellers.map((seller) => (
          <BestSellerRow key={seller.productId} {...seller} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function MemberSalesList({ members }: Pick<SalesReport, 'members'>) {
  const { t } = useTranslation();
  const getMemberName = useMemberNames();
  return (
    <Section title={t('sales.reports.byMember')}>
      <RowGroup>
        {members.map(({ memberId, saleCount, revenueCents, profitCents, uncostedCents }) => (
          <ListRow
            key={memberId}
            leading={<IconTile isRound icon="account-outline" />}
            title={getMemberName(memberId)}
            subtitle={t('sales.saleCount', { count: saleCount })}
            value={formatMoney(revenueCents)}
            detail={
              isProfitKnown(revenueCents, uncostedCents)
                ? t('sales.reports.memberProfit', { amount: formatMoney(profitCents) })
                : t('common.noCosts')
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
