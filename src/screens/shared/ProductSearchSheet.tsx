import { getCategoryAppearance, getPresentations } from '@marchante/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { IconTile } from '@/components/atoms/IconTile';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SearchField } from '@/components/molecules/SearchField';
import { Sheet } from '@/components/organisms/Sheet';
import { useScanHandler } from '@/components/scanner/useScanHandler';
import { useBarcodeLookup, type BarcodeMatch } from '@/hooks/catalog/useBarcodeLookup';
import { useProductSearch } from '@/hooks/catalog/useProductSearch';

import { CameraScanner } from './CameraScanner';

interface ProductSearchSheetProps {
  title: string;
  /** A search gives the default presentation, and a scan gives the scanned one. */
  onSelect(match: BarcodeMatch): void;
  onClose(): void;
}

/** Picks a product by name, by camera or with a hardware scanner. */
export function ProductSearchSheet(props: ProductSearchSheetProps) {
  return (
    <Sheet title={props.title} onClose={props.onClose} isTall>
      <ProductSearch onSelect={props.onSelect} />
    </Sheet>
  );
}

function ProductSearch({ onSelect }: Pick<ProductSearchSheetProps, 'onSelect'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [unknownBarcode, setUnknownBarcode] = useState<string>();
  const products = useProductSearch(query);
  const findByBarcode = useBarcodeLookup();

  function selectBarcode(text: string): void {
    const match = findByBarcode(text);
    setUnknownBarcode(match ? undefined : text);
    if (!match) return;
    setQuery('');
    onSelect(match);
  }

  function submitSearch(text: string): void {
    if (products.length === 0 || findByBarcode(text)) selectBarcode(text);
  }

  useScanHandler(selectBarcode);

  return (
    <>
      <SearchField
        autoFocus
        placeholder={t('common.searchProduct')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={(event) => submitSearch(event.nativeEvent.text)}
        trailing={
          <IconButton
            icon="barcode-scan"
            label={t('common.scan')}
            onPress={() => setIsCameraOpen(!isCameraOpen)}
          />
        }
      />
      {isCameraOpen && <CameraScanner onScan={selectBarcode} />}
      {unknownBarcode ? (
        <Notice tone="warning" message={t('common.unknownBarcode', { barcode: unknownBarcode })} />
      ) : null}
      {products.length === 0 && !isCameraOpen && (
        <EmptyState
          icon="magnify"
          title={t(query.trim() ? 'common.noResults' : 'common.searchProductHint')}
        />
      )}
      <RowGroup>
        {products.map((product) => (
          <ListRow
            key={product.id}
            title={product.name}
            subtitle={product.category}
            leading={<IconTile {...getCategoryAppearance(product.category)} />}
            onPress={() => onSelect({ product, presentation: getPresentations(product)[0] })}
          />
        ))}
      </RowGroup>
    </>
  );
}
