import { floorPlanTemplateSchema, type FloorPlanTemplate } from '@marchante/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { SelectionMark } from '@/components/atoms/SelectionMark';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { Screen } from '@/components/templates/Screen';
import { useFloorPlanActions } from '@/hooks/inventory/useFloorPlan';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { SPACING } from '@/theme/tokens';

import { FloorGrid } from './FloorGrid';
import { ListPlaceholder } from './ListPlaceholder';

export function TemplatePicker() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { buildZones, createPlan } = useFloorPlanActions();
  const [selectedTemplate, setSelectedTemplate] = useState<FloorPlanTemplate>('shop');
  const create = useAction(() => createPlan(selectedTemplate));

  function renderOption(template: FloorPlanTemplate) {
    const isSelected = template === selectedTemplate;
    const zones = buildZones(template);
    const getTone = (zoneId: string) => (zones[zoneId]?.isStoreroom ? 'warning' : 'info');
    return (
      <Touchable
        key={template}
        role="radio"
        aria-label={t(`inventory.templates.${template}.name`)}
        aria-checked={isSelected}
        onPress={() => setSelectedTemplate(template)}
      >
        <Card style={[styles.option, isSelected && { borderColor: palette.primary }]}>
          <View style={styles.preview}>
            <FloorGrid zones={zones} getAppearance={(zoneId) => ({ tone: getTone(zoneId) })} />
          </View>
          <Column gap="xs" fill>
            <Text variant="bodyStrong">{t(`inventory.templates.${template}.name`)}</Text>
            <Text variant="caption" color="secondary">
              {t(`inventory.templates.${template}.description`)}
            </Text>
          </Column>
          <SelectionMark type="radio" isSelected={isSelected} />
        </Card>
      </Touchable>
    );
  }

  return (
    <Screen
      title={t('navigation.routes.FloorPlan')}
      footer={
        <Button
          label={t('inventory.plan.useTemplate')}
          isLoading={create.isRunning}
          onPress={create.run}
        />
      }
    >
      <ListPlaceholder>
        <Column role="radiogroup">
          <Text color="secondary">{t('inventory.plan.templateHint')}</Text>
          {floorPlanTemplateSchema.options.map(renderOption)}
        </Column>
      </ListPlaceholder>
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  preview: { width: 112 },
});
