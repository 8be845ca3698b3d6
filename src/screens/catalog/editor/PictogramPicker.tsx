import {
  matchesQuery,
  NO_PICTOGRAM,
  PICTOGRAMS,
  type PictogramEntry,
  type PictogramGroup,
} from '@marchante/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PictogramImage } from '@/components/atoms/PictogramImage';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { ChipBar } from '@/components/molecules/ChipBar';
import { SearchField } from '@/components/molecules/SearchField';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

import { ProductPicture, type PicturedProduct } from '../../shared/ProductPicture';

const GROUPS = [...new Set(PICTOGRAMS.map(({ group }) => group))];
/** The size of the largest group. One letter matches nearly every pictogram. */
const MAX_RESULT_COUNT = 45;
const PICTURE_SIZE = 40;

const getEnglishLabel = ({ name }: PictogramEntry) => name.replaceAll('-', ' ');

const searchPictograms = (query: string) =>
  PICTOGRAMS.filter((entry) =>
    matchesQuery([...entry.keywords, getEnglishLabel(entry)].join(' '), query),
  ).slice(0, MAX_RESULT_COUNT);

interface PictogramPickerProps {
  product: PicturedProduct;
  initialGroup: PictogramGroup;
  onSelect(pictogram: string | null): void;
}

export function PictogramPicker({ product, initialGroup, onSelect }: PictogramPickerProps) {
  const { t, language } = useTranslation();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState(initialGroup);
  const isSearching = query.trim() !== '';
  const entries = isSearching
    ? searchPictograms(query)
    : PICTOGRAMS.filter((entry) => entry.group === group);
  const getOptionProps = (pictogram: string | null) => ({
    isSelected: !product.photoId && product.pictogram === pictogram,
    onPress: () => onSelect(pictogram),
  });

  return (
    <>
      <SearchField placeholder={t('pictures.search')} value={query} onChangeText={setQuery} />
      {!isSearching && (
        <>
          <Row role="radiogroup" align="stretch">
            {([null, NO_PICTOGRAM] as const).map((pictogram) => (
              <Option
                key={String(pictogram)}
                isWide
                label={t(pictogram ? 'pictures.letters' : 'pictures.automatic')}
                {...getOptionProps(pictogram)}
              >
                <ProductPicture product={{ ...product, pictogram, photoId: null }} size={32} />
              </Option>
            ))}
          </Row>
          <ChipBar
            choices={GROUPS.map((value) => ({
              value,
              label: t(`pictures.groups.${value}`),
            }))}
            value={group}
            onChange={setGroup}
          />
        </>
      )}
      <Row wrap gap="none" role="radiogroup">
        {entries.map((entry) => (
          <Option
            key={entry.name}
            label={(language === 'es' && entry.keywords[0]) || getEnglishLabel(entry)}
            {...getOptionProps(entry.name)}
          >
            <PictogramImage pictogram={entry.name} size={PICTURE_SIZE} />
          </Option>
        ))}
      </Row>
      {entries.length === 0 && (
        <Text color="secondary" align="center">
          {t('pictures.noResults')}
        </Text>
      )}
    </>
  );
}

interface OptionProps {
  label: string;
  isSelected: boolean;
  /** Shows the label beside the picture. */
  isWide?: boolean;
  onPress(): void;
  children: ReactNode;
}

function Option({ label, isSelected, isWide, onPress, children }: OptionProps) {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isWide ? [styles.wide, { borderColor: palette.border }] : styles.square,
        isSelected && { borderColor: palette.primary, backgroundColor: palette.tones.accent.fill },
      ]}
    >
      {children}
      {isWide && (
        <Text variant="captionStrong" fill>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  square: { width: '20%', height: 64, justifyContent: 'center' },
  wide: { flex: 1, flexDirection: 'row', gap: SPACING.sm, padding: SPACING.sm },
});
