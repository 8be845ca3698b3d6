import {
  calculateVarianceValues,
  formatMoney,
  formatQuantity,
  type StockMovementLine,
} from '@marchante/domain';
import type { ReactNode } from 'react';

import { Card } from '@/components/atoms/Card';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FigureTile } from '@/components/molecules/FigureTile';
import { ListRow } from '@/components/molecules/ListRow';
import { ValueRow } from '@/components/molecules/ValueRow';
import { CardList } from '@/components/organisms/CardList';
import { useDocumentReader } from '@/hooks/inventory/useDocumentReader';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { VarianceBadge } from './VarianceBadge';
import { ProductPicture } from '../shared/ProductPicture';

const COST_COLLECTIONS = ['products', 'costVersions'] as const;

interface CountDifferencesProps {
  productCount: number;
  differences: StockMovementLine[];
  /** The products whose difference this count cannot tell, because it takes another count. */
  deferredCount: number;
  /** Shown between the figures and the list. */
  children?: ReactNode;
}

/** A count's figures and the products that differ from the system, before or after it is applied. */
export function CountDifferences({
  productCount,
  differences,
  deferredCount,
  children,
}: CountDifferencesProps) {
  const { t } = useTranslation();
  // Both amounts are 0 for a member whose phone holds no costs.
  const { shortageCents, surplusCents, missingCostCount } = calculateVarianceValues(
    differences,
    useDocumentReader(COST_COLLECTIONS),
  );
  return (
    <CardList
      items={differences}
      getKey={(line) => line.productId}
      renderRow={(line) => <DifferenceRow {...line} />}
      header={
        <Column>
          <Row wrap gap="md">
            <FigureTile label={t('inventory.review.counted')} value={String(productCount)} />
            <FigureTile
              label={t('inventory.review.differences')}
              value={deferredCount === productCount ? '—' : String(differences.length)}
            />
          </Row>
          {(shortageCents > 0 || surplusCents > 0) && (
            <Card>
              {shortageCents > 0 && (
                <ValueRow
                  label={t('inventory.review.shortage')}
                  value={formatMoney(shortageCents)}
                  valueColor="danger"
                />
              )}
              {surplusCents > 0 && (
                <ValueRow label={t('inventory.review.surplus')} value={formatMoney(surplusCents)} />
              )}
              {missingCostCount > 0 && (
                <Text variant="caption" color="secondary">
                  {t('inventory.list.missingCost', { count: missingCostCount })}
                </Text>
              )}
            </Card>
          )}
          {children}
        </Column>
      }
      empty={
        deferredCount === 0 ? (
          <EmptyState icon="check" tone="success" title={t('inventory.review.noDifferences')} />
        ) : null
      }
    />
  );
}

function DifferenceRow({ productId, deltaMilli, countedMilli = deltaMilli }: StockMovementLine) {
  const { t } = useTranslation();
  const product = useDocument('products', productId);
  const unit = product?.baseUnit ?? 'piece';
  return (
    <ListRow
      leading={<ProductPicture product={product} />}
      title={product?.name ?? t('inventory.missingDocument')}
      subtitle={t('inventory.review.systemAndCounted', {
        system: formatQuantity(countedMilli - deltaMilli, unit),
        counted: formatQuantity(countedMilli, unit),
      })}
      trailing={<VarianceBadge varianceMilli={deltaMilli} unit={unit} />}
    />
  );
}
