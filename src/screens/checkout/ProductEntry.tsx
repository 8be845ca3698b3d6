import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, type TextInput } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Column, Row } from '@/components/atoms/Stack';
import { SearchField } from '@/components/molecules/SearchField';
import { HardwareScannerField } from '@/components/organisms/HardwareScannerField';
import { useCheckout, useCheckoutActions } from '@/hooks/checkout/useCheckout';

import { SearchResults } from './SearchResults';
import { CameraScanner } from '../shared/CameraScanner';

const VIEWFINDER_HEIGHT = 160;
/** A scanner types into the search field while that has the focus, after any letters already there. */
const TRAILING_BARCODE = /\d{8,}$/;

interface ProductEntryProps {
  query: string;
  onQueryChange(query: string): void;
  isCameraOpen: boolean;
  onCameraChange(isOpen: boolean): void;
  /** Replaced by the results during a search. */
  children: ReactNode;
}

/** The three ways to find a product: search, camera and hardware scanner. */
export function ProductEntry({
  query,
  onQueryChange,
  isCameraOpen,
  onCameraChange,
  children,
}: ProductEntryProps) {
  const { t } = useTranslation();
  const { addByBarcode, scanBarcode } = useCheckoutActions();
  const hasSheet = useCheckout((state) => state.sheet !== null);
  const searchRef = useRef<TextInput>(null);
  const [isTyping, setIsTyping] = useState(false);
  const isSearching = query.trim() !== '';

  // Android's back button returns to the cart instead of leaving the app.
  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onQueryChange('');
        return true;
      });
      return () => subscription.remove();
    }, [isSearching, onQueryChange]),
  );

  function endSearch(): void {
    onQueryChange('');
    searchRef.current?.blur();
  }

  function handleScan(text: string): void {
    if (hasSheet) return;
    endSearch();
    scanBarcode(text);
  }

  function submitSearch(text: string): void {
    const barcode = TRAILING_BARCODE.exec(text.trim())?.[0];
    if (addByBarcode(text) !== false) endSearch();
    else if (barcode) handleScan(barcode);
  }

  function toggleCamera(): void {
    endSearch();
    onCameraChange(!isCameraOpen);
  }

  return (
    <Column fill>
      <Row>
        <Column fill>
          <SearchField
            ref={searchRef}
            placeholder={t('checkout.search')}
            value={query}
            onChangeText={onQueryChange}
            onFocusChange={setIsTyping}
            onSubmitEditing={(event) => submitSearch(event.nativeEvent.text)}
          />
        </Column>
        <IconButton
          variant="inverse"
          icon={isCameraOpen ? 'close' : 'barcode-scan'}
          label={t(isCameraOpen ? 'checkout.closeCamera' : 'checkout.openCamera')}
          onPress={toggleCamera}
        />
      </Row>
      {isSearching ? (
        <SearchResults query={query} onSelected={endSearch} />
      ) : (
        <>
          {isCameraOpen && <CameraScanner height={VIEWFINDER_HEIGHT} onScan={handleScan} />}
          {children}
        </>
      )}
      <HardwareScannerField isActive={!isTyping && !hasSheet} onScan={handleScan} />
    </Column>
  );
}
