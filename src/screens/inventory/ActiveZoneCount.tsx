import { hasVariance, WHOLE_STORE_KEY, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Column, Row } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Section } from '@/components/molecules/Section';
import { CardList } from '@/components/organisms/CardList';
import { HardwareScannerField } from '@/components/organisms/HardwareScannerField';
import { Screen } from '@/components/templates/Screen';
import { useCountEntry } from '@/hooks/inventory/useCountEntry';
import { useScanFeedback } from '@/hooks/inventory/useScanFeedback';
import { useCountedProducts, useCountProducts, useZoneName } from '@/hooks/inventory/useZoneCount';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { CountEntryRow } from './CountEntryRow';
import { CountFloorMap } from './CountFloorMap';
import { CountKeypadSheet } from './CountKeypadSheet';
import { CameraScanner } from '../shared/CameraScanner';
import { ProductSearchSheet } from '../shared/ProductSearchSheet';
import { SyncBadge } from '../shared/SyncBadge';

/** On a shorter screen the map would leave no room for the rows. */
const MAP_MIN_SCREEN_HEIGHT = 720;

interface ActiveZoneCountProps {
  zoneKey: string;
  onSelectZone(zoneKey: string | null): void;
}

export function ActiveZoneCount({ zoneKey, onSelectZone }: ActiveZoneCountProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const { refuseInput } = useScanFeedback();
  const zoneName = useZoneName()(zoneKey);
  const entry = useCountEntry(zoneKey);
  const countedProducts = useCountedProducts(zoneKey);
  const products = useCountProducts(zoneKey, countedProducts);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const hasRoomForMap = useWindowDimensions().height >= MAP_MIN_SCREEN_HEIGHT;
  const listRef = useRef<FlashListRef<StoreDocument<'products'>>>(null);

  // The product last scanned or searched for is the first row.
  useEffect(() => {
    if (entry.foundProductId) listRef.current?.scrollToTop();
  }, [entry.foundProductId]);

  const countedById = useMemo(
    () => new Map(countedProducts.map((counted) => [counted.line.productId, counted])),
    [countedProducts],
  );
  const foundProduct = products.find((product) => product.id === entry.foundProductId);
  const rows = foundProduct
    ? [foundProduct, ...products.filter((product) => product !== foundProduct)]
    : products;
  const differenceCount = countedProducts.filter(hasVariance).length;
  const isScanning = isCameraOpen || entry.foundProductId !== undefined;
  const isMapVisible = hasRoomForMap && zoneKey !== WHOLE_STORE_KEY && !isScanning;

  function scanBarcode(text: string): void {
    if (entry.keypadProduct)
      refuseInput(t('checkout.scanRefused', { name: entry.keypadProduct.name }));
    else entry.scanBarcode(text);
  }

  async function discardCount(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('inventory.count.discardTitle', { name: zoneName }),
      message: t('inventory.count.discardMessage'),
      confirmLabel: t('inventory.count.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) entry.discardCount();
  }

  const header = (
    <Column>
      {isMapVisible && <CountFloorMap activeZoneKey={zoneKey} onSelectZone={onSelectZone} />}
      <Section
        title={t('inventory.count.progress', {
          name: zoneName,
          counted: countedProducts.length,
          total: products.length,
        })}
        action={
          <Badge
            tone="accent"
            icon={isCameraOpen ? 'close' : 'barcode-scan'}
            label={t(isCameraOpen ? 'inventory.count.closeCamera' : 'common.scan')}
            onPress={() => setIsCameraOpen(!isCameraOpen)}
          />
        }
      />
    </Column>
  );

  return (
    <Screen
      title={t('navigation.routes.ZoneCounts')}
      layout="fill"
      headerRight={
        <>
          <SyncBadge />
          <IconButton
            icon="magnify"
            label={t('common.searchProduct')}
            onPress={() => setIsSearching(true)}
          />
        </>
      }
      footer={
        <Row align="stretch">
          <IconButton
            size="large"
            variant="secondary"
            icon="floor-plan"
            label={t('inventory.count.changeZone')}
            onPress={() => onSelectZone(null)}
          />
          <Button
            fill
            label={
              differenceCount > 0
                ? t('inventory.count.reviewDifferences', { count: differenceCount })
                : t('inventory.review.title')
            }
            disabled={countedProducts.length === 0}
            onPress={() => navigation.navigate('CountReview', { zoneKey })}
          />
        </Row>
      }
    >
      <HardwareScannerField onScan={scanBarcode} />
      {isCameraOpen && !isSearching && <CameraScanner height={170} onScan={scanBarcode} />}
      <CardList
        ref={listRef}
        items={rows}
        getKey={(product) => product.id}
        renderRow={(product) => (
          <CountEntryRow
            product={product}
            zoneKey={zoneKey}
            counted={countedById.get(product.id)}
            entry={entry}
          />
        )}
        header={header}
        empty={
          <EmptyState
            icon="barcode-scan"
            title={t('inventory.zone.emptyTitle')}
            message={t('inventory.count.emptyMessage')}
          />
        }
        footer={
          countedProducts.length > 0 ? (
            <Button variant="plain" label={t('inventory.count.discard')} onPress={discardCount} />
          ) : null
        }
      />
      {isSearching && (
        <ProductSearchSheet
          title={t('inventory.count.searchTitle')}
          onSelect={({ product }) => {
            setIsSearching(false);
            entry.countFoundProduct(product);
          }}
          onClose={() => setIsSearching(false)}
        />
      )}
      {entry.keypadProduct && (
        <CountKeypadSheet
          product={entry.keypadProduct}
          line={countedById.get(entry.keypadProduct.id)?.line}
          entry={entry}
        />
      )}
    </Screen>
  );
}
