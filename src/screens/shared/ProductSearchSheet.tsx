import { getPresentations, type ProductChoice, type StoreDocument } from '@marchante/domain';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SearchField } from '@/components/molecules/SearchField';
import { Sheet } from '@/components/organisms/Sheet';
import { useScanHandler } from '@/components/scanner/useScanHandler';
import { useBarcodeLookup, type BarcodeMatch } from '@/hooks/catalog/useBarcodeLookup';
import { useSearchResults } from '@/hooks/catalog/useProductSearch';
import { useTranslation } from '@/i18n/useTranslation';

import { CameraScanner } from './CameraScanner';
import { ModelRow } from './ModelRow';
import { ProductPicture } from './ProductPicture';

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
  const choices = useSearchResults(query);
  const findByBarcode = useBarcodeLookup();

  function selectBarcode(text: string): void {
    const match = findByBarcode(text);
    setUnknownBarcode(match ? undefined : text);
    if (!match) return;
    setQuery('');
    onSelect(match);
  }

  function submitSearch(text: string): void {
    if (choices.length === 0 || findByBarcode(text)) selectBarcode(text);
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
      {choices.length === 0 && !isCameraOpen && (
        <EmptyState
          icon="magnify"
          title={t(query.trim() ? 'common.noResults' : 'common.searchProductHint')}
        />
      )}
      {/* A new query closes the open model. */}
      <ResultList key={query} choices={choices} onSelect={onSelect} />
    </>
  );
}

interface ResultListProps extends Pick<ProductSearchSheetProps, 'onSelect'> {
  choices: ProductChoice[];
}

/** A model is one row, which opens the list of its variants. */
function ResultList({ choices, onSelect }: ResultListProps) {
  const { t } = useTranslation();
  const [openGroupId, setOpenGroupId] = useState<string | null>();
  const openModel = choices.find(({ variantGroupId }) => variantGroupId === openGroupId);

  const renderProduct = (product: StoreDocument<'products'>) => (
    <ListRow
      key={product.id}
      title={product.name}
      subtitle={product.category}
      leading={<ProductPicture product={product} />}
      onPress={() => onSelect({ product, presentation: getPresentations(product)[0] })}
    />
  );

  if (openModel)
    return (
      <>
        <Row>
          <Badge
            tone="accent"
            icon="arrow-left"
            label={t('catalog.list.backToResults')}
            onPress={() => setOpenGroupId(undefined)}
          />
        </Row>
        <RowGroup>{openModel.products.map(renderProduct)}</RowGroup>
      </>
    );
  return (
    <RowGroup>
      {choices.map((choice) =>
        choice.variantGroupId ? (
          <ModelRow
            key={choice.variantGroupId}
            choice={choice}
            onPress={() => setOpenGroupId(choice.variantGroupId)}
          />
        ) : (
          renderProduct(choice.product)
        ),
      )}
    </RowGroup>
  );
}
