import { Linking } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { usePrinterSearch } from '@/hooks/printing/usePrinterSearch';
import { usePrinterPairing } from '@/hooks/printing/usePrinterSettings';
import { useTranslation } from '@/i18n/useTranslation';

type Search = ReturnType<typeof usePrinterSearch>;

export function PrinterSearch() {
  const { t } = useTranslation();
  const search = usePrinterSearch();
  const { errorMessage, hasSearched, isSearching } = search;
  return (
    <Screen
      title={t('printing.title')}
      footer={
        <Button
          icon="bluetooth"
          label={t(hasSearched || errorMessage ? 'printing.search.again' : 'printing.search.start')}
          disabled={isSearching}
          onPress={search.search}
        />
      }
    >
      {hasSearched && !errorMessage ? (
        <SearchResults search={search} />
      ) : (
        <SearchIntroduction search={search} />
      )}
    </Screen>
  );
}

function SearchIntroduction({ search: { errorMessage, isDenied } }: { search: Search }) {
  const { t } = useTranslation();
  if (!errorMessage)
    return (
      <EmptyState
        icon="printer-pos-outline"
        title={t('printing.search.introTitle')}
        message={t('printing.search.introMessage')}
      />
    );
  return (
    <EmptyState
      icon="bluetooth-off"
      tone="warning"
      title={t('printing.search.failedTitle')}
      message={errorMessage}
    >
      {isDenied && (
        <Button
          variant="secondary"
          label={t('printing.search.openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </EmptyState>
  );
}

function SearchResults({ search }: { search: Search }) {
  const { t } = useTranslation();
  const { printers, otherDevices, isSearching, stopSearch } = search;
  const { pairPrinter, pairingDeviceId } = usePrinterPairing();
  const groups = [
    { title: t('printing.search.printers'), devices: printers, icon: 'printer-pos-outline' },
    { title: t('printing.search.otherDevices'), devices: otherDevices, icon: 'bluetooth' },
  ] as const;

  return (
    <>
      {groups
        .filter(({ devices }) => devices.length > 0)
        .map(({ title, devices, icon }) => (
          <Section key={title} title={title}>
            <RowGroup>
              {devices.map((device) => (
                <ListRow
                  key={device.id}
                  hasChevron={device.id !== pairingDeviceId}
                  title={device.name}
                  subtitle={device.id === pairingDeviceId ? t('printing.search.connecting') : ''}
                  leading={<IconTile icon={icon} size={36} />}
                  trailing={device.id === pairingDeviceId && <ActivityIndicator size={20} />}
                  onPress={() => {
                    // Android connects unreliably while it scans.
                    stopSearch();
                    void pairPrinter(device);
                  }}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      {isSearching ? (
        <Row justify="center" aria-live="polite">
          <ActivityIndicator size={18} />
          <Text color="secondary">{t('printing.search.searching')}</Text>
        </Row>
      ) : (
        <Notice
          title={t('printing.search.missingTitle')}
          message={t('printing.search.missingMessage')}
        />
      )}
    </>
  );
}
