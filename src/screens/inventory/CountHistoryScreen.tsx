import { getZoneNames, type AppliedCount } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useWorkspace } from '@/hooks/appContext';
import { useFloorPlan } from '@/hooks/inventory/useFloorPlan';
import { useAppliedCounts, useZoneName } from '@/hooks/inventory/useZoneCount';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { CountDifferences } from './CountDifferences';
import { ListPlaceholder } from './ListPlaceholder';
import { MissingDocumentScreen } from './MissingDocumentScreen';
import { OlderDocumentsFooter } from '../shared/OlderDocumentsFooter';

/** `Hoy, 10:42 · Rosa`. */
function useCountCaption({ createdAtMs, memberId }: AppliedCount): string {
  const author = useDocument('members', memberId);
  return [useFormat().formatDayAndTime(createdAtMs), author?.displayName]
    .filter(Boolean)
    .join(' · ');
}

/** Whether the count still waits for other zones, or expired while waiting. Undefined when it does neither. */
function useOpenRounds({ openRounds }: AppliedCount) {
  const { clock } = useWorkspace();
  const { zones } = useFloorPlan();
  if (openRounds.length === 0) return undefined;
  const isPending = openRounds.some((round) => round.expiresAtMs >= clock.getTimeMs());
  const missingZoneIds = new Set(openRounds.flatMap((round) => round.missingZoneIds));
  return {
    status: isPending ? 'pending' : 'expired',
    count: openRounds.length,
    zoneNames: getZoneNames([...missingZoneIds], zones).join(', '),
  } as const;
}

export function CountHistoryScreen() {
  const { t } = useTranslation();
  const { counts, progress } = useAppliedCounts();
  return (
    <Screen title={t('inventory.history.title')} layout="fill">
      <CardList
        items={counts}
        footer={<OlderDocumentsFooter list={progress} />}
        getKey={(count) => count.countId}
        renderRow={(count) => <AppliedCountRow count={count} />}
        empty={
          <ListPlaceholder>
            <EmptyState
              icon="clipboard-check-outline"
              title={t('inventory.history.emptyTitle')}
              message={t('inventory.history.emptyMessage')}
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}

function AppliedCountRow({ count }: { count: AppliedCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const differenceCount = count.differences.length;
  const rounds = useOpenRounds(count);
  return (
    <ListRow
      title={useZoneName()(count.zoneId)}
      subtitle={useCountCaption(count)}
      leading={<IconTile icon="clipboard-check-outline" tone="info" />}
      detail={t('inventory.productCount', { count: count.productCount })}
      trailing={
        <Column gap="xs" align="flex-end">
          {rounds && (
            <Badge
              tone={rounds.status === 'pending' ? 'warning' : 'neutral'}
              label={t(`inventory.history.${rounds.status}`)}
            />
          )}
          {differenceCount > 0 && (
            <Badge
              tone="warning"
              label={t('inventory.differenceCount', { count: differenceCount })}
            />
          )}
        </Column>
      }
      onPress={() => navigation.navigate('CountDetail', { countId: count.countId })}
    />
  );
}

export function CountDetailScreen() {
  const { t } = useTranslation();
  const { countId } = useScreenParams<'CountDetail'>();
  const count = useAppliedCounts().counts.find((candidate) => candidate.countId === countId);
  if (!count) return <MissingDocumentScreen title={t('inventory.history.title')} />;
  return <CountDetail count={count} />;
}

function CountDetail({ count }: { count: AppliedCount }) {
  const { t } = useTranslation();
  const rounds = useOpenRounds(count);
  const settledCount = count.deferredCount - count.openRounds.length;
  return (
    <Screen title={useZoneName()(count.zoneId)} layout="fill">
      <Text color="secondary">{useCountCaption(count)}</Text>
      <CountDifferences
        productCount={count.productCount}
        differences={count.differences}
        deferredCount={count.deferredCount}
      >
        {rounds && (
          <Notice
            tone="warning"
            icon="map-marker-multiple-outline"
            title={t(`inventory.history.${rounds.status}`)}
            message={t(`inventory.review.${rounds.status}`, {
              count: rounds.count,
              zoneNames: rounds.zoneNames,
            })}
          />
        )}
        {settledCount > 0 && (
          <Notice message={t('inventory.history.deferred', { count: settledCount })} />
        )}
      </CountDifferences>
    </Screen>
  );
}
