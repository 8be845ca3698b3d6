import { formatMoney, parseMoney, sumDenominations, type Cents } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Keypad } from '@/components/molecules/Keypad';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Screen } from '@/components/templates/Screen';
import { useUnfinishedCash } from '@/hooks/checkout/useUnfinishedCash';
import { COUNT_MODES, useCashCount } from '@/hooks/shifts/useCashCount';
import { useShiftClose } from '@/hooks/shifts/useShiftClose';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { DenominationCounter } from './DenominationCounter';
import { ShiftLoader, type ShiftProps } from './ShiftLoader';

function CloseShiftForm({ shift }: ShiftProps) {
  const { t } = useTranslation();
  const { returnToScreen } = useScreenExit();
  const { isForced, closeShift } = useShiftClose(shift);
  const name = useMemberNames()(shift.memberId);
  const { askConfirmation } = useFeedback();
  const unfinishedCents = useUnfinishedCash();
  const { count, isDirty, wasRestored, updateCount, discardCount } = useCashCount(shift.id);
  const { mode, totalText, counts } = count;
  const denominationsCents = sumDenominations(counts);
  const { allowLeaving } = useDiscardGuard(isDirty, discardCount);

  // Undefined until something is typed, so that a count of 0 is deliberate.
  const countedCents = mode === 'byTotal' ? parseMoney(totalText) : denominationsCents;

  const closing = useAction(async (countedCashCents: Cents) => {
    const isConfirmed = await askConfirmation({
      title: t('shifts.count.confirmTitle', { amount: formatMoney(countedCashCents) }),
      message: [
        isForced && t('shifts.forced.confirmMessage', { name }),
        !isForced &&
          unfinishedCents > 0 &&
          t('shifts.count.unfinishedSales', { amount: formatMoney(unfinishedCents) }),
        t('shifts.count.confirmMessage'),
      ]
        .filter(Boolean)
        .join('\n\n'),
      confirmLabel: t('shifts.count.confirm'),
    });
    if (!isConfirmed) return;
    await closeShift(countedCashCents);
    allowLeaving();
    returnToScreen('ShiftDetail', { shiftId: shift.id });
  });

  return (
    <Screen
      title={isForced ? t('shifts.ofMember', { name }) : t('shifts.count.title')}
      footer={
        <Button
          label={t('shifts.count.submit')}
          detail={formatMoney(countedCents ?? 0)}
          disabled={countedCents === undefined || closing.isRunning}
          onPress={() => countedCents !== undefined && closing.run(countedCents)}
        />
      }
    >
      {wasRestored && <Notice message={t('shifts.count.restored')} />}
      <SegmentedControl
        choices={COUNT_MODES.map((value) => ({ value, label: t(`shifts.count.${value}`) }))}
        value={mode}
        onChange={(value) => updateCount({ mode: value })}
      />
      {mode === 'byTotal' ? (
        <>
          <Column fill gap="xs" justify="center">
            <MainFigure
              label={t('shifts.count.counted')}
              value={formatMoney(countedCents ?? 0)}
              color={totalText ? 'default' : 'secondary'}
            />
            <Text variant="caption" color="secondary" align="center">
              {t('shifts.count.hint')}
            </Text>
          </Column>
          <Keypad
            value={totalText}
            onChange={(value) => updateCount({ totalText: value })}
            decimalCount={2}
          />
        </>
      ) : (
        <DenominationCounter counts={counts} onChange={(value) => updateCount({ counts: value })} />
      )}
    </Screen>
  );
}

export function CloseShiftScreen() {
  return (
    <ShiftLoader shiftId={useScreenParams<'CloseShift'>().shiftId} component={CloseShiftForm} />
  );
}
