import {
  formatQuantity,
  getZoneNames,
  WHOLE_STORE_KEY,
  type CountedProduct,
  type StoreDocument,
} from '@marchante/domain';

import { Row } from '@/components/atoms/Stack';
import { ListRow } from '@/components/molecules/ListRow';
import { Stepper } from '@/components/molecules/Stepper';
import type { CountEntry } from '@/hooks/inventory/useCountEntry';
import { useFloorPlan } from '@/hooks/inventory/useFloorPlan';
import { useStockQuantity } from '@/hooks/inventory/useStockQuantity';
import { useTranslation } from '@/i18n/useTranslation';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

import { VarianceBadge } from './VarianceBadge';
import { ProductPicture } from '../shared/ProductPicture';

interface CountEntryRowProps {
  product: StoreDocument<'products'>;
  zoneKey: string;
  /** Undefined until the product is counted. */
  counted: CountedProduct | undefined;
  entry: CountEntry;
}

export function CountEntryRow({ product, zoneKey, counted, entry }: CountEntryRowProps) {
  const { t } = useTranslation();
  const { zones } = useFloorPlan();
  const stockMilli = useStockQuantity(product.id);
  const hasPicture = !useIsNarrowScreen();
  const outcome = counted?.outcome;
  const format = (milli: number) => formatQuantity(milli, product.baseUnit);
  const joinZoneNames = (zoneIds: string[]) => getZoneNames(zoneIds, zones).join(', ');

  function getOtherZonesText(): string | undefined {
    if (outcome?.status === 'superseded') return t('inventory.count.superseded');
    if (outcome?.status === 'pending')
      return t('inventory.count.missingZones', {
        zoneNames: joinZoneNames(outcome.missingZoneIds),
      });
    const zoneNames = joinZoneNames(product.zoneIds.filter((id) => id !== zoneKey));
    if (!zoneNames || zoneKey === WHOLE_STORE_KEY) return undefined;
    return outcome
      ? t('inventory.count.totalWith', { zoneNames, quantity: format(outcome.countedMilli) })
      : t('inventory.alsoIn', { zoneNames });
  }

  // After a count, the system quantity is the one at the time of that count.
  const systemMilli =
    stockMilli !== undefined && outcome?.status === 'applied'
      ? outcome.countedMilli - outcome.varianceMilli
      : stockMilli;

  return (
    <ListRow
      leading={hasPicture && <ProductPicture product={product} size={32} />}
      title={product.name}
      subtitle={[
        systemMilli === undefined
          ? t('inventory.count.first')
          : t('inventory.count.system', { quantity: format(systemMilli) }),
        getOtherZonesText(),
      ]
        .filter(Boolean)
        .join('\n')}
      trailing={
        <Row wrap justify="flex-end">
          {outcome?.status === 'applied' && (
            <VarianceBadge varianceMilli={outcome.varianceMilli} unit={product.baseUnit} />
          )}
          <Stepper
            label={product.name}
            value={counted ? format(counted.line.quantityMilli) : '?'}
            onStep={(step) => entry.stepQuantity(product, step)}
            onPressValue={() => entry.openKeypad(product)}
          />
        </Row>
      }
    />
  );
}
