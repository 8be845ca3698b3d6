import { getPresentations, isTypedBarcode, type ProductChoice } from '@marchante/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { CardList } from '@/components/organisms/CardList';
import { useSearchResults } from '@/hooks/catalog/useProductSearch';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

import { formatProductPrice, formatUnitPrice } from './formatUnitPrice';
import { ProductPicture } from '../shared/ProductPicture';
import { StockLabel } from '../shared/StockLabel';

interface SearchResultsProps {
  query: string;
  onSelected(): void;
}

export function SearchResults({ query, onSelected }: SearchResultsProps) {
  const { t } = useTranslation();
  const { openSheet, scanBarcode } = useCheckoutActions();
  const choices = useSearchResults(query);

  function sellUnlisted(): void {
    onSelected();
    if (isTypedBarcode(query)) scanBarcode(query.trim());
    else openSheet({ type: 'newProduct', barcode: null, name: query.trim() });
  }

  return (
    <CardList
      items={choices}
      // A keystroke replaces the rows, so none is rendered ahead of the visible ones.
      drawDistance={0}
      getKey={(choice) => choice.product.id}
      renderRow={(choice) => <SearchResultRow choice={choice} onSelected={onSelected} />}
      empty={
        <EmptyState
          icon="magnify"
          title={t('common.noResults')}
          message={t('checkout.noResultsMessage')}
        >
          <Button variant="secondary" label={t('checkout.sellUnlisted')} onPress={sellUnlisted} />
        </EmptyState>
      }
    />
  );
}

interface SearchResultRowProps {
  choice: ProductChoice;
  onSelected(): void;
}

/** Each keystroke builds new choices, most of them for the same products. */
const isSameRow = (previous: SearchResultRowProps, next: SearchResultRowProps) =>
  previous.onSelected === next.onSelected &&
  previous.choice.name === next.choice.name &&
  shallow(previous.choice.products, next.choice.products);

const SearchResultRow = memo(function SearchResultRow({
  choice,
  onSelected,
}: SearchResultRowProps) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().tones.accent.fill;
  const { addProduct, selectChoice } = useCheckoutActions();
  const { name, product, products, variantGroupId } = choice;
  const [defaultPresentation, ...otherPresentations] = getPresentations(product);
  const label = t('checkout.addProduct', { name });

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => {
          onSelected();
          selectChoice(choice);
        }}
      >
        <ListRow
          title={name}
          subtitle={
            variantGroupId
              ? t('checkout.variantCount', { count: products.length })
              : defaultPresentation.label
          }
          leading={<ProductPicture product={product} />}
          value={formatProductPrice(t, product)}
          trailing={!variantGroupId && <StockLabel product={product} />}
        />
      </Touchable>
      {!variantGroupId && otherPresentations.length > 0 && (
        <Row wrap style={styles.presentations}>
          {otherPresentations.map((presentation) => (
            <Touchable
              key={presentation.id}
              aria-label={`${label}, ${presentation.label}`}
              hitSlop={4}
              style={[styles.presentation, { backgroundColor }]}
              onPress={() => {
                onSelected();
                addProduct(product, presentation);
              }}
            >
              <Text variant="captionStrong" color="accent">
                {`${presentation.label} · ${formatUnitPrice(t, presentation.kind, presentation.priceCents)}`}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
    </>
  );
}, isSameRow);

const styles = StyleSheet.create({
  // Aligned with the row's title.
  presentations: { paddingLeft: 66, paddingRight: SPACING.md, paddingBottom: SPACING.md },
  presentation: {
    minHeight: 40,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.key,
  },
});
