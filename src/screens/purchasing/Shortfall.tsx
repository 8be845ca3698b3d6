import {
  getBackorderId,
  getOrderLineKey,
  getOrderShortfall,
  type OrderLine,
  type StoreDocument,
} from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { useOrderLineFormat } from '@/hooks/purchasing/useOrderTicket';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

function MissingLines({ title, lines }: { title: string; lines: OrderLine[] }) {
  const formatLine = useOrderLineFormat();
  return (
    <Column gap="xs" style={styles.lines}>
      <Text variant="overline" color="warning" role="heading">
        {title}
      </Text>
      {lines.map((line) => (
        <Text key={getOrderLineKey(line)}>{formatLine(line)}</Text>
      ))}
    </Column>
  );
}

interface BackorderSwitchProps {
  lines: OrderLine[];
  value: boolean;
  onChange(value: boolean): void;
}

/** While receiving: what is missing, and whether it stays on order. */
export function BackorderSwitch({ lines, value, onChange }: BackorderSwitchProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <MissingLines title={t('purchasing.shortfall.title')} lines={lines} />
      <SwitchRow
        label={t('purchasing.shortfall.keep')}
        description={t(`purchasing.shortfall.${value ? 'keptHint' : 'suggestedHint'}`)}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}

/** What a received order lacked, with the way to its backorder or to a new order. */
export function ShortfallCard({ order }: { order: StoreDocument<'purchaseOrders'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backorder = useDocument('purchaseOrders', getBackorderId(order.id));
  const lines = getOrderShortfall(order);
  if (lines.length === 0) return null;
  const supplierId = order.supplierId ?? undefined;
  return (
    <RowGroup>
      <MissingLines title={t('purchasing.shortfall.title')} lines={lines} />
      {backorder ? (
        <ListRow
          hasChevron
          title={t(`purchasing.shortfall.${backorder.receipt ? 'delivered' : 'kept'}`)}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('PurchaseOrder', { purchaseOrderId: backorder.id }),
            )
          }
        />
      ) : (
        <ListRow
          hasChevron
          title={t('purchasing.shortfall.reorder')}
          subtitle={t('purchasing.shortfall.suggestedHint')}
          onPress={() => navigation.navigate('PurchaseOrderEditor', { supplierId, lines })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ lines: { paddingHorizontal: 14, paddingVertical: SPACING.md } });
