import type { StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { useReviewFlagUpdate } from '@/hooks/team/useReviewFlags';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';

import { ReviewRow } from './ReviewRow';

export function ReviewFlagRow({ flag }: { flag: StoreDocument<'reviewFlags'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const updateReviewFlag = useReviewFlagUpdate();
  const { saleId, shiftId } = flag.summary;
  // The summary of a sale's flag from format 1 holds only the sale's id.
  const sale = useDocument('sales', saleId);
  const summary = {
    receiptNumber: sale?.receiptNumber,
    amountCents: sale?.totalCents,
    ...flag.summary,
  };
  // A rejected item changed no sale, but its cash is in the shift.
  const opensSale = saleId && !flag.reasons.includes('rejected_with_cash');

  const reopen = useAction(() => updateReviewFlag(flag.id, false));
  const resolve = useAction(async () => {
    await updateReviewFlag(flag.id, true);
    showToast({
      message: t('team.review.resolvedToast'),
      action: { label: t('common.undo'), onPress: reopen.run },
    });
  });

  return (
    <ReviewRow
      record={flag}
      summary={summary}
      icon={flag.isResolved ? 'check' : 'flag-outline'}
      tone={flag.isResolved ? 'success' : 'warning'}
    >
      {flag.reasons.map((reason) => (
        <Text key={reason}>{t(`team.review.reasons.${reason}`)}</Text>
      ))}
      <Row align="stretch">
        {opensSale ? (
          <Button
            fill
            variant="secondary"
            label={t('team.review.openSale')}
            onPress={() => navigation.navigate('SaleDetail', { saleId })}
          />
        ) : null}
        {shiftId && !opensSale ? (
          <Button
            fill
            variant="secondary"
            label={t('team.review.openShift')}
            onPress={() => navigation.navigate('ShiftDetail', { shiftId })}
          />
        ) : null}
        <Button
          fill
          variant="secondary"
          icon={flag.isResolved ? 'undo' : 'check'}
          label={t(flag.isResolved ? 'team.review.reopen' : 'team.review.resolve')}
          isLoading={resolve.isRunning || reopen.isRunning}
          onPress={flag.isResolved ? reopen.run : resolve.run}
        />
      </Row>
    </ReviewRow>
  );
}
