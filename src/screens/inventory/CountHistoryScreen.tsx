import type { AppliedCount } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useAppliedCounts, useZoneName } from '@/hooks/inventory/useZoneCount';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useScreenParams } from '@/hooks/useScreenParams';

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
  return (
    <ListRow
      title={useZoneName()(count.zoneId)}
      subtitle={useCountCaption(count)}
      leading={<IconTile icon="clipboard-check-outline" tone="info" />}
      detail={t('inventory.productCount', { count: count.productCount })}
      trailing={
        differenceCount > 0 && (
          <Badge
            tone="warning"
            label={t('inventory.differenceCount', { count: differenceCount })}
          />
        )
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
  return (
    <Screen title={useZoneName()(count.zoneId)} layout="fill">
      <Text color="secondary">{useCountCaption(count)}</Text>
      <CountDifferences productCount={count.productCount} differences={count.differences} />
    </Screen>
  );
}
