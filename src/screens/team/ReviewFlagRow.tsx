import type { FlagSummary, StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { useFlagSummary } from '@/hooks/team/useReviewFlags';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tokens';

import { ReviewRow } from './ReviewRow';
import { useFlagResolution } from './useFlagResolution';

interface FlagProps {
  flag: StoreDocument<'reviewFlags'>;
}

interface FlagDetailsProps extends FlagProps {
  summary: FlagSummary;
  icon: IconName;
  tone: Tone;
  children?: ReactNode;
}

function FlagDetails({ flag, summary, children, ...appearance }: FlagDetailsProps) {
  const { t } = useTranslation();
  const customer = useDocument('customers', summary.customerId);
  return (
    <ReviewRow
      {...appearance}
      record={flag}
      summary={customer ? { ...summary, name: customer.name, otherNameCount: 0 } : summary}
    >
      {flag.reasons.map((reason) => (
        <Text key={reason}>{t(`team.review.reasons.${reason}`)}</Text>
      ))}
      {children}
    </ReviewRow>
  );
}

function FlagLinks({ flag, summary }: FlagProps & { summary: FlagSummary }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { shiftId, purchaseOrderId } = summary;
  const customerId = useDocument('customers', summary.customerId)?.id;
  // A rejected item changed no sale, but its cash is in the shift.
  const saleId = flag.reasons.includes('rejected_with_cash') ? undefined : summary.saleId;

  const renderLink = (label: string, onPress: () => void) => (
    <Button fill variant="secondary" size="compact" label={label} onPress={onPress} />
  );
  return (
    <>
      {saleId
        ? renderLink(t('team.review.openSale'), () => navigate('SaleDetail', { saleId }))
        : null}
      {purchaseOrderId
        ? renderLink(t('team.review.openOrder'), () =>
            navigate('PurchaseOrder', { purchaseOrderId }),
          )
        : null}
      {customerId
        ? renderLink(t('team.review.openCustomer'), () =>
            navigate('CustomerDetail', { customerId }),
          )
        : null}
      {shiftId && !saleId
        ? renderLink(t('team.review.openShift'), () => navigate('ShiftDetail', { shiftId }))
        : null}
    </>
  );
}

export function ReviewFlagRow({ flag }: FlagProps) {
  const { t } = useTranslation();
  const summary = useFlagSummary(flag);
  const { resolveFlags, reopenFlags, isRunning } = useFlagResolution();
  const { id, isResolved } = flag;
  return (
    <FlagDetails
      flag={flag}
      summary={summary}
      icon={isResolved ? 'check' : 'flag-outline'}
      tone={isResolved ? 'success' : 'warning'}
    >
      <Row wrap>
        <FlagLinks flag={flag} summary={summary} />
        <Button
          fill
          variant="secondary"
          size="compact"
          icon={isResolved ? 'undo' : 'check'}
          label={t(isResolved ? 'team.review.reopen' : 'team.review.resolve')}
          isLoading={isRunning}
          onPress={() => (isResolved ? reopenFlags([id]) : resolveFlags([id]))}
        />
      </Row>
    </FlagDetails>
  );
}

export function SelectableFlagRow({
  flag,
  isSelected,
  onToggle,
}: FlagProps & { isSelected: boolean; onToggle(): void }) {
  const summary = useFlagSummary(flag);
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <FlagDetails
        flag={flag}
        summary={summary}
        icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={isSelected ? 'accent' : 'neutral'}
      />
    </Touchable>
  );
}
