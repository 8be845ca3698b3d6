import { formatMoney, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { useReviewFlagUpdate } from '@/hooks/team/useReviewFlags';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { getItemTypeLabel } from '@/i18n/itemTypeLabels';

export function ReviewFlagRow({ flag }: { flag: StoreDocument<'reviewFlags'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { formatDayAndTime } = useFormat();
  const updateReviewFlag = useReviewFlagUpdate();
  const saleId = flag.itemType === 'sale.create' ? flag.entityId : undefined;
  const sale = useDocument('sales', saleId);
  const author = useDocument('members', flag.memberId);

  const reopen = useAction(() => updateReviewFlag(flag.id, false));
  const resolve = useAction(async () => {
    await updateReviewFlag(flag.id, true);
    showToast({
      message: t('team.review.resolvedToast'),
      action: { label: t('common.undo'), onPress: reopen.run },
    });
  });

  return (
    <View>
      <ListRow
        title={[getItemTypeLabel(t, flag.itemType), sale?.receiptNumber].filter(Boolean).join(' ')}
        subtitle={author?.displayName}
        value={sale && formatMoney(sale.totalCents)}
        detail={formatDayAndTime(flag.createdAtMs)}
        leading={
          flag.isResolved ? (
            <IconTile icon="check" tone="success" />
          ) : (
            <IconTile icon="flag-outline" tone="warning" />
          )
        }
      />
      <Column gap="sm" style={styles.details}>
        {flag.reasons.map((reason) => (
          <Text key={reason}>{t(`team.review.reasons.${reason}`)}</Text>
        ))}
        <Row align="stretch">
          {saleId ? (
            <Button
              fill
              variant="secondary"
              label={t('team.review.openSale')}
              onPress={() => navigation.navigate('SaleDetail', { saleId })}
            />
          ) : null}
          {flag.itemType === 'shiftClose.create' && (
            <Button
              fill
              variant="secondary"
              label={t('team.review.openShift')}
              onPress={() => navigation.navigate('ShiftDetail', { shiftId: flag.entityId })}
            />
          )}
          <Button
            fill
            variant="secondary"
            icon={flag.isResolved ? 'undo' : 'check'}
            label={t(flag.isResolved ? 'team.review.reopen' : 'team.review.resolve')}
            isLoading={resolve.isRunning || reopen.isRunning}
            onPress={flag.isResolved ? reopen.run : resolve.run}
          />
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ details: { paddingHorizontal: 14, paddingBottom: 14 } });
