import type { StoreDocument } from '@marchante/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '@/components/atoms/IconButton';
import { SearchField } from '@/components/molecules/SearchField';
import { useScanHandler } from '@/components/scanner/useScanHandler';
import { useBarcodeLookup } from '@/hooks/catalog/useBarcodeLookup';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { ScanSheet } from '../shared/CameraScanner';

interface ProductScanSearchFieldProps {
  placeholder: string;
  query: string;
  onChangeQuery(query: string): void;
  /** Called for a barcode from the camera, or one that a scanner typed into the field. */
  onScanProduct(product: StoreDocument<'products'>): void;
}

export function ProductScanSearchField({
  placeholder,
  query,
  onChangeQuery,
  onScanProduct,
}: ProductScanSearchFieldProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const findByBarcode = useBarcodeLookup();
  const [isScanning, setIsScanning] = useState(false);

  function selectBarcode(barcode: string): boolean {
    const match = findByBarcode(barcode);
    if (!match) return false;
    onChangeQuery('');
    onScanProduct(match.product);
    return true;
  }

  function handleScan(barcode: string): void {
    setIsScanning(false);
    if (!selectBarcode(barcode)) showToast({ message: t('common.unknownBarcode', { barcode }) });
  }

  useScanHandler(handleScan, useIsFocused());

  return (
    <>
      <SearchField
        placeholder={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        onSubmitEditing={(event) => selectBarcode(event.nativeEvent.text)}
        trailing={
          <IconButton
            icon="barcode-scan"
            label={t('common.scan')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {isScanning && <ScanSheet onScan={handleScan} onClose={() => setIsScanning(false)} />}
    </>
  );
}
