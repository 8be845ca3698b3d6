import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Sheet } from '@/components/organisms/Sheet';
import { usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

/** The header button that leads to the actions on the whole catalog. */
export function CatalogMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canExport = usePermission('manageStore');
  const canViewCost = usePermission('viewCost');
  const [isOpen, setIsOpen] = useState(false);

  const entries = [
    { name: 'prices', icon: 'tag-edit-outline', open: () => navigation.navigate('QuickPrices') },
    {
      name: 'percentage',
      icon: 'percent-outline',
      open: () => navigation.navigate('PriceReview', { type: 'percentage' }),
    },
    {
      name: 'losses',
      icon: 'trending-down',
      open: () => navigation.navigate('PriceReview', { type: 'loss' }),
    },
    { name: 'labels', icon: 'barcode', open: () => navigation.navigate('Labels') },
    { name: 'starter', icon: 'basket-outline', open: () => navigation.navigate('Trade') },
    {
      name: 'import',
      icon: 'file-import-outline',
      open: () => navigation.navigate('CatalogImport'),
    },
    { name: 'export', icon: 'file-export-outline', open: () => navigation.navigate('DataExport') },
  ] as const;
  const hiddenNames = [!canViewCost && 'losses', !canExport && 'export'];

  return (
    <View style={styles.button}>
      <IconButton
        icon="dots-vertical"
        label={t('catalog.menu.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('catalog.menu.title')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {entries
              .filter(({ name }) => !hiddenNames.includes(name))
              .map(({ name, icon, open }) => (
                <ListRow
                  key={name}
                  title={t(`catalog.menu.${name}`)}
                  subtitle={t(`catalog.menu.${name}Hint`)}
                  leading={<IconTile icon={icon} />}
                  hasChevron
                  onPress={() => {
                    setIsOpen(false);
                    open();
                  }}
                />
              ))}
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
