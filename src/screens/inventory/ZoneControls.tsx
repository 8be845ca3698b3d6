import { stepZone, type Zone, type Zones, type ZoneTransform } from '@marchante/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

const STEPS = [
  { name: 'left', dx: -1, dy: 0, move: 'arrow-left', resize: 'arrow-collapse-horizontal' },
  { name: 'right', dx: 1, dy: 0, move: 'arrow-right', resize: 'arrow-expand-horizontal' },
  { name: 'up', dx: 0, dy: -1, move: 'arrow-up', resize: 'arrow-collapse-vertical' },
  { name: 'down', dx: 0, dy: 1, move: 'arrow-down', resize: 'arrow-expand-vertical' },
] as const;

interface ZoneControlsProps {
  zones: Zones;
  zoneId: string;
  onChange(zone: Zone): void;
  onRename(): void;
  onDelete(): void;
}

/** Does with buttons everything that the gestures do. */
export function ZoneControls({ zones, zoneId, onChange, onRename, onDelete }: ZoneControlsProps) {
  const { t } = useTranslation();
  const [transform, setTransform] = useState<ZoneTransform>('move');
  return (
    <Card style={styles.card}>
      <Row gap="none">
        <Text variant="button" numberOfLines={1} fill>
          {zones[zoneId]?.name}
        </Text>
        <IconButton icon="pencil-outline" label={t('inventory.editor.rename')} onPress={onRename} />
        <IconButton
          icon="trash-can-outline"
          label={t('inventory.editor.deleteZone')}
          onPress={onDelete}
        />
      </Row>
      <SegmentedControl<ZoneTransform>
        value={transform}
        onChange={setTransform}
        choices={[
          { value: 'move', label: t('inventory.editor.move.label') },
          { value: 'resize', label: t('inventory.editor.resize.label') },
        ]}
      />
      <Row justify="space-evenly">
        {STEPS.map((step) => {
          const steppedZone = stepZone(zones, zoneId, transform, step);
          return (
            <IconButton
              key={step.name}
              isRepeatable
              variant="secondary"
              icon={step[transform]}
              label={t(`inventory.editor.${transform}.${step.name}`)}
              disabled={!steppedZone}
              onPress={() => steppedZone && onChange(steppedZone)}
            />
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md, paddingTop: 0 } });
