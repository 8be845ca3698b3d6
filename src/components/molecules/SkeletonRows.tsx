import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS } from '@/theme/tokens';

import { RowGroup } from './RowGroup';
import { Column, Row } from '../atoms/Stack';

/** The loading state of a list. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: usePalette().muted };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <View style={[styles.tile, fill]} />
            <Column gap="sm" fill>
              <View style={[styles.title, fill]} />
              <View style={[styles.subtitle, fill]} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  tile: { width: 40, height: 40, borderRadius: RADIUS.key },
  title: { width: '65%', height: 12, borderRadius: 6 },
  subtitle: { width: '35%', height: 10, borderRadius: 5 },
});
