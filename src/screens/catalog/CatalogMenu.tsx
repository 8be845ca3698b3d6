import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Sheet } from '@/components/organisms/Sheet';
import { usePermission } from '@/hooks/useAccess';
import { SPACING } from '@/theme/tokens';

const ENTRIES = [
  { name: 'prices', route: 'QuickPrices', icon: 'tag-edit-outline' },
  { name: 'import', route: 'CatalogImport', icon: 'file-import-outline' },
  { name: 'export', route: 'DataExport', icon: 'file-export-outline' },
] as const;

/** The header button that leads to the actions on the whole catalog. */
export function CatalogMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canExport = usePermission('manageStore');
  const [isOpen, setIsOpen] = useState(false);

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
            {ENTRIES.filter(({ name }) => name !== 'export' || canExport).map(
              ({ name, route, icon }) => (
                <ListRow
                  key={name}
                  title={t(`catalog.menu.${name}`)}
                  subtitle={t(`catalog.menu.${name}Hint`)}
                  leading={<IconTile icon={icon} />}
                  hasChevron
                  onPress={() => {
                    setIsOpen(false);
                    navigation.navigate(route);
                  }}
                />
              ),
            )}
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
