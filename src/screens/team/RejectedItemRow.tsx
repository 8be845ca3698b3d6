import {
  getRejectedItem,
  isFinalRejection,
  parseItem,
  type ErrorCode,
  type StoreDocument,
} from '@marchante/domain';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { useItemSummary } from '@/hooks/sync/useItemSummary';
import { useItemTexts } from '@/hooks/sync/useItemTexts';
import { useRejectedItemActions } from '@/hooks/team/useRejectedItems';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { translateErrorCode } from '@/i18n/errorMessages';
import { es } from '@/i18n/translations';
import { useTranslation } from '@/i18n/useTranslation';

import { ReviewRow } from './ReviewRow';

interface RejectedItemProps {
  rejected: StoreDocument<'rejectedItems'>;
}

const OWNER_REASONS = es.team.rejected.reasons;

/** Most error messages suit any reader. Those that address the author have a wording for the owner. */
function describeRejection(t: TFunction, rejection: ErrorCode): string {
  return rejection in OWNER_REASONS
    ? t(`team.rejected.reasons.${rejection as keyof typeof OWNER_REASONS}`)
    : translateErrorCode(t, rejection);
}

interface SettlementButtonsProps extends RejectedItemProps {
  title: string;
  canApply: boolean;
}

function SettlementButtons({ rejected, title, canApply }: SettlementButtonsProps) {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useFeedback();
  const { applyItem, discardItem } = useRejectedItemActions();
  const isOnline = useIsOnline();
  const getMemberName = useMemberNames();
  const names = { item: title, member: getMemberName(rejected.memberId) };

  const apply = useAction(async () => {
    await applyItem(rejected.id);
    showToast({ message: t('team.rejected.apply.done') });
  }, 'inline');

  async function confirmApplying(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('team.rejected.apply.title'),
      message: t('team.rejected.apply.message', names),
      confirmLabel: t('team.rejected.apply.confirm'),
    });
    if (isConfirmed) await apply.run();
  }

  const discard = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('sync.discard.title'),
      message: t('team.rejected.discard.message', names),
      confirmLabel: t('team.rejected.discard.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardItem(rejected.id);
    showToast({ message: t('team.rejected.discard.done') });
  });

  return (
    <>
      {apply.errorMessage ? (
        <Notice
          tone="danger"
          title={t('team.rejected.apply.failed')}
          message={apply.errorMessage}
        />
      ) : null}
      <Row align="stretch">
        <Button
          fill
          variant="secondary"
          label={t('sync.discard.action')}
          disabled={apply.isRunning}
          onPress={discard.run}
        />
        {canApply && (
          <Button
            fill
            size="regular"
            label={t('team.rejected.apply.action')}
            disabled={!isOnline}
            isLoading={apply.isRunning}
            onPress={confirmApplying}
          />
        )}
      </Row>
    </>
  );
}

const SETTLEMENT_APPEARANCES = {
  applied: { icon: 'check', tone: 'success' },
  discarded: { icon: 'trash-can-outline', tone: 'neutral' },
  unsettled: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

export function RejectedItemRow({ rejected }: RejectedItemProps) {
  const { t } = useTranslation();
  const { itemType, rejection, settlement } = rejected;
  const item = useMemo(() => getRejectedItem(rejected), [rejected]);
  const summary = useItemSummary(item);
  const { title } = useItemTexts(itemType, summary);
  const appearance = SETTLEMENT_APPEARANCES[settlement?.type ?? 'unsettled'];
  return (
    <ReviewRow record={rejected} summary={summary} {...appearance}>
      <Text color={settlement ? 'secondary' : 'default'}>{describeRejection(t, rejection)}</Text>
      {settlement ? (
        <Row>
          <Badge tone={appearance.tone} label={t(`team.rejected.settlements.${settlement.type}`)} />
        </Row>
      ) : (
        <SettlementButtons
          rejected={rejected}
          title={title}
          canApply={!isFinalRejection(rejection) && parseItem(item) !== undefined}
        />
      )}
    </ReviewRow>
  );
}
