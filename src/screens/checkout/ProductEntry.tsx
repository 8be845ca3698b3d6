import { findTrailingBarcode, splitMultiplier } from '@marchante/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { BackHandler, type TextInput } from 'react-native';

import { IconButton } from '@/components/atoms/IconButton';
import { Column, Row } from '@/components/atoms/Stack';
import { StackedPanel } from '@/components/atoms/StackedPanel';
import { Notice } from '@/components/molecules/Notice';
import { SearchField } from '@/components/molecules/SearchField';
import { HardwareScannerField } from '@/components/organisms/HardwareScannerField';
import { useCheckout, useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useTranslation } from '@/i18n/useTranslation';

import { SearchResults } from './SearchResults';
import { CameraScanner } from '../shared/CameraScanner';

const VIEWFINDER_HEIGHT = 160;

interface ProductEntryProps {
  isCameraOpen: boolean;
  onCameraChange(isOpen: boolean): void;
  onSearchChange(isSearching: boolean): void;
  /** Hidden by the results during a search. */
  children: ReactNode;
}

/** The ways to add something without a tile: search, a bare amount, the camera and a hardware scanner. */
export function ProductEntry({
  isCameraOpen,
  onCameraChange,
  onSearchChange,
  children,
}: ProductEntryProps) {
  const { t } = useTranslation();
  const { addByBarcode, scanBarcode, setMultiplier, openSheet } = useCheckoutActions();
  const searchRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';

  const endSearch = useCallback(() => {
    setQuery('');
    onSearchChange(false);
    searchRef.current?.blur();
  }, [onSearchChange]);

  // Android's back button ends the search instead of leaving the app.
  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        endSearch();
        return true;
      });
      return () => {
        subscription.remove();
      };
    }, [isSearching, endSearch]),
  );

  function changeQuery(text: string): void {
    const { multiplier, rest } = splitMultiplier(text);
    if (multiplier) setMultiplier(multiplier);
    setQuery(rest);
    onSearchChange(rest.trim() !== '');
  }

  function handleScan(text: string): void {
    endSearch();
    scanBarcode(text);
  }

  /** Enter after a typed code, or after a scan that was too slow to be distinguished from typing. */
  function submitSearch(text: string): void {
    const barcode = findTrailingBarcode(text);
    if (addByBarcode(text) !== false) endSearch();
    else if (barcode) handleScan(barcode);
  }

  function openBareAmount(): void {
    endSearch();
    openSheet({ type: 'bareAmount' });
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
            onChangeText={changeQuery}
            onSubmitEditing={(event) => submitSearch(event.nativeEvent.text)}
          />
        </Column>
        <IconButton
          variant="secondary"
          icon="dialpad"
          label={t('checkout.bareAmount.title')}
          onPress={openBareAmount}
        />
        <IconButton
          variant="inverse"
          icon={isCameraOpen ? 'close' : 'barcode-scan'}
          label={t(isCameraOpen ? 'checkout.closeCamera' : 'checkout.openCamera')}
          onPress={toggleCamera}
        />
      </Row>
      <MultiplierNotice />
      <Column fill>
        <StackedPanel isShown={!isSearching}>
          {isCameraOpen && !isSearching && <CheckoutCamera onScan={handleScan} />}
          {children}
        </StackedPanel>
        {isSearching && <SearchResults query={query} onSelected={endSearch} />}
      </Column>
      <HardwareScannerField onScan={handleScan} />
    </Column>
  );
}

function CheckoutCamera({ onScan }: { onScan(text: string): void }) {
  const hasSheet = useCheckout((state) => state.sheet !== null);
  return <CameraScanner height={VIEWFINDER_HEIGHT} ignoresLastCode={hasSheet} onScan={onScan} />;
}

function MultiplierNotice() {
  const { t } = useTranslation();
  const count = useCheckout((state) => state.multiplier);
  const setMultiplier = useCheckout((state) => state.setMultiplier);
  if (count === null) return null;
  return (
    <Notice
      tone="accent"
      icon="close-box-multiple-outline"
      message={t('checkout.multiplier', { count })}
      action={{ label: t('common.cancel'), onPress: () => setMultiplier(null) }}
    />
  );
}
