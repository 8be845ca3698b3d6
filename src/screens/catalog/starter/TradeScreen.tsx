import { splitIntoChunks, TRADES, type Pictogram, type Trade } from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Icon } from '@/components/atoms/Icon';
import { IconTile } from '@/components/atoms/IconTile';
import { PictogramImage } from '@/components/atoms/PictogramImage';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Screen } from '@/components/templates/Screen';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

import { StepHeader } from './StepHeader';

const TRADE_PICTOGRAMS: Record<Trade, Pictogram> = {
  groceries: 'canned-food',
  produce: 'avocado',
  clothing: 'running-shoe',
  hardware: 'hammer-and-wrench',
};

/** Asks what the shop sells. A shop can be of several trades. */
export function TradeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [trades, setTrades] = useState<Trade[]>([]);
  const toggleTrade = (trade: Trade) =>
    setTrades(
      trades.includes(trade) ? trades.filter((other) => other !== trade) : [...trades, trade],
    );

  return (
    <Screen
      footer={
        <Button
          label={t('starter.continue')}
          disabled={trades.length === 0}
          onPress={() => navigation.navigate('StarterProducts', { trades })}
        />
      }
    >
      <StepHeader
        stepNumber={1}
        title={t('starter.trade.title')}
        message={t('starter.trade.message')}
      />
      {splitIntoChunks(TRADES, 2).map((rowTrades) => (
        <Row key={rowTrades.join()} gap="md" align="stretch">
          {rowTrades.map((trade) => (
            <TradeTile
              key={trade}
              trade={trade}
              isSelected={trades.includes(trade)}
              onPress={() => toggleTrade(trade)}
            />
          ))}
        </Row>
      ))}
      <RowGroup>
        <ListRow
          title={t('starter.trade.import')}
          subtitle={t('starter.trade.importHint')}
          leading={<IconTile icon="file-table-outline" />}
          hasChevron
          onPress={() => navigation.dispatch(StackActions.replace('CatalogImport'))}
        />
      </RowGroup>
    </Screen>
  );
}

interface TradeTileProps {
  trade: Trade;
  isSelected: boolean;
  onPress(): void;
}

function TradeTile({ trade, isSelected, onPress }: TradeTileProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isSelected && styles.selectedTile,
        {
          backgroundColor: palette.surface,
          borderColor: isSelected ? palette.primary : palette.border,
        },
      ]}
    >
      <PictogramImage pictogram={TRADE_PICTOGRAMS[trade]} size={56} />
      <Text variant="bodyStrong" align="center" style={styles.name}>
        {t(`starter.trades.${trade}.name`)}
      </Text>
      <Text variant="caption" color="secondary" align="center">
        {t(`starter.trades.${trade}.hint`)}
      </Text>
      {isSelected && (
        <View style={styles.check}>
          <Icon name="check-circle" color="primary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  // The padding shrinks by the border's width, so that the content keeps its position.
  selectedTile: {
    borderWidth: 2,
    paddingVertical: SPACING.lg - 1,
    paddingHorizontal: SPACING.sm - 1,
  },
  name: { marginTop: SPACING.sm },
  check: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
