import type { ItemSummary } from '@marchante/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { ListRow } from '@/components/molecules/ListRow';
import { useItemTexts } from '@/hooks/sync/useItemTexts';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tokens';

interface ReviewRowProps {
  record: { itemType: string; memberId: string; createdAtMs: number };
  summary: ItemSummary;
  icon: IconName;
  tone: Tone;
  /** The reasons and the actions. */
  children: ReactNode;
}

/** What a flagged or rejected item was, who made it and when. */
export function ReviewRow({ record, summary, icon, tone, children }: ReviewRowProps) {
  const { formatDayAndTime } = useFormat();
  const getMemberName = useMemberNames();
  const { title, subject, value } = useItemTexts(record.itemType, summary);
  const origin = `${getMemberName(record.memberId)} · ${formatDayAndTime(record.createdAtMs)}`;
  return (
    <View>
      <ListRow
        title={title}
        subtitle={subject ? `${subject}\n${origin}` : origin}
        value={value}
        leading={<IconTile icon={icon} tone={tone} />}
      />
      <Column gap="sm" style={styles.details}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ details: { paddingHorizontal: 14, paddingBottom: 14 } });
