import {
  getPackages,
  type CountedQuantity,
  type Milli,
  type StoreDocument,
} from '@marchante/domain';

import { Badge } from '@/components/atoms/Badge';
import { Row } from '@/components/atoms/Stack';
import { QuantitySheet } from '@/components/organisms/KeypadSheet';
import type { CountEntry } from '@/hooks/inventory/useCountEntry';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { ReservedStockNotice } from '../layaways/ReservedStockNotice';

interface CountKeypadSheetProps {
  product: StoreDocument<'products'>;
  line: CountedQuantity | undefined;
  entry: CountEntry;
}

export function CountKeypadSheet({ product, line, entry }: CountKeypadSheetProps) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const packages = getPackages(product);

  function runAndClose(action: () => void): void {
    action();
    entry.closeKeypad();
  }

  /** A typed quantity replaces the line's, so the package adds to it. */
  function addPackage(factorMilli: Milli, typedMilli: Milli | undefined): void {
    if (typedMilli === undefined) entry.addQuantity(product, factorMilli);
    else entry.setQuantity(product, typedMilli + factorMilli);
  }

  return (
    <QuantitySheet
      allowsZero
      title={product.name}
      subtitle={
        line
          ? t('inventory.count.soFar', {
              quantity: formatStock(line.quantityMilli, product.baseUnit),
            })
          : t('inventory.count.keypadHint')
      }
      unit={product.baseUnit}
      confirmLabel={t('inventory.count.record')}
      onConfirm={(milli) => runAndClose(() => entry.setQuantity(product, milli))}
      onClose={entry.closeKeypad}
    >
      {(typedMilli) => (
        <>
          <ReservedStockNotice product={product} />
          {(line || packages.length > 0) && (
            <Row wrap justify="center" gap="md">
              {packages.map(({ id, label, factorMilli }) => (
                <Badge
                  key={id}
                  tone="accent"
                  icon="plus"
                  label={`${label} (${formatStock(factorMilli, product.baseUnit)})`}
                  onPress={() => runAndClose(() => addPackage(factorMilli, typedMilli))}
                />
              ))}
              {line && (
                <Badge
                  icon="close"
                  label={t('inventory.count.leaveUncounted')}
                  onPress={() => runAndClose(() => entry.removeLine(product))}
                />
              )}
            </Row>
          )}
        </>
      )}
    </QuantitySheet>
  );
}
