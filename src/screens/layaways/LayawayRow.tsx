import { calculateLayawayBalance, formatMoney } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { describeLayawayStatus } from '@/hooks/layaways/layawayText';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

import type { LayawayProps } from './LayawayLoader';
import { ProductPicture } from '../shared/ProductPicture';

/** Its figure is the balance while it is open, and then the total. The badge has its own line, to leave the names their width. */
export function LayawayRow({ layaway }: LayawayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getToday } = useFormat();
  const { id: layawayId, receiptNumber, lines, totalCents } = layaway;
  const customer = useDocument('customers', layaway.customerId);
  const product = useDocument('products', lines[0]?.productId);
  const goods = t('layaways.list.goods', { name: lines[0]?.name, count: lines.length - 1 });
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('LayawayDetail', { layawayId })}
    >
      <ProductPicture product={product} />
      <Column gap="xs" fill>
        <Column gap="none">
          <Text variant="bodyStrong" numberOfLines={2}>
            {customer?.name ?? t('layaways.name', { receiptNumber })}
          </Text>
          <Text variant="caption" color="secondary">
            {`${receiptNumber} · ${lines.length > 1 ? goods : lines[0]?.name}`}
          </Text>
        </Column>
        <Row wrap justify="space-between">
          <Badge {...describeLayawayStatus(t, layaway, getToday())} />
          <Text variant="bodyStrong">
            {formatMoney(layaway.status === 'open' ? calculateLayawayBalance(layaway) : totalCents)}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
});
