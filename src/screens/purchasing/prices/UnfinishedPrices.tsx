import { formatCount } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Column } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Screen } from '@/components/templates/Screen';
import {
  reverseReplacements,
  usePriceChange,
  type UnfinishedPriceChange,
} from '@/hooks/purchasing/usePriceChange';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useTranslation } from '@/i18n/useTranslation';

/** Renders nothing unless a change of prices is unfinished. */
export function UnfinishedPricesNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!usePriceChange().unfinishedChange) return null;
  return (
    <Notice
      tone="warning"
      message={t('prices.unfinished.title')}
      action={{
        label: t('prices.unfinished.review'),
        onPress: () => navigation.navigate('PriceReview', { type: 'percentage' }),
      }}
    />
  );
}

/** Replaces every price review until `change` is finished or undone, since a repeated percentage would compound. */
export function UnfinishedPrices({ change }: { change: UnfinishedPriceChange }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { showToast } = useFeedback();
  const { replacePrices } = usePriceChange();
  const saving = useAction(async (replacements: UnfinishedPriceChange['replacements']) => {
    const count = await replacePrices(replacements);
    closeScreen();
    showToast({ message: t('prices.review.applied', { count }) });
  });

  return (
    <Screen
      title={t('prices.review.title')}
      footer={
        <>
          <Button
            label={t('prices.unfinished.finish')}
            isLoading={saving.isRunning}
            onPress={() => saving.run(change.replacements)}
          />
          <Button
            variant="secondary"
            label={t('prices.unfinished.undo')}
            disabled={saving.isRunning}
            onPress={() => saving.run(reverseReplacements(change.replacements))}
          />
        </>
      }
    >
      <Column fill justify="center">
        <Column gap="none">
          <EmptyState
            icon="tag-outline"
            tone="warning"
            title={t('prices.unfinished.title')}
            message={t('prices.unfinished.message')}
          />
          <Card>
            <ValueRow label={t('prices.unfinished.saved')} value={formatCount(change.savedCount)} />
            <ValueRow
              label={t('prices.unfinished.pending')}
              value={formatCount(change.pendingCount)}
            />
          </Card>
        </Column>
      </Column>
    </Screen>
  );
}
