import { formatCount, LABELS_PER_SHEET } from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Sheet } from '@/components/organisms/Sheet';
import { TicketCard } from '@/components/organisms/TicketCard';
import { useLabelPreview, useLabelPrinting } from '@/hooks/labels/useLabelPrinting';
import type { LabelSelection } from '@/hooks/labels/useLabelSelection';
import { usePairedPrinter } from '@/hooks/printing/usePairedPrinter';
import { useTranslation } from '@/i18n/useTranslation';

const PAPERS = ['sheets', 'roll'] as const;

interface PrintLabelsSheetProps {
  selection: LabelSelection;
  onPrinted(): void;
  onClose(): void;
}

export function PrintLabelsSheet({ selection, onPrinted, onClose }: PrintLabelsSheetProps) {
  const { t } = useTranslation();
  const printer = usePairedPrinter();
  const [paper, setPaper] = useState<(typeof PAPERS)[number]>(printer ? 'roll' : 'sheets');
  const preview = useLabelPreview(selection);
  const { printLabels, isPrinting, errorMessage, newBarcodeCount } = useLabelPrinting(
    selection,
    onPrinted,
  );
  const { labelCount } = selection;

  function describePaper(): string {
    if (paper === 'sheets')
      return t('labels.sheetsHint', { count: Math.ceil(labelCount / LABELS_PER_SHEET) });
    return t(printer ? 'labels.pairedRollHint' : 'labels.systemRollHint');
  }

  return (
    <Sheet
      title={t('labels.labelCount', { count: labelCount, total: formatCount(labelCount) })}
      onClose={onClose}
    >
      {preview && <TicketCard ticket={preview} />}
      {newBarcodeCount > 0 && (
        <Notice icon="barcode" message={t('labels.newBarcodes', { count: newBarcodeCount })} />
      )}
      <SegmentedControl
        choices={PAPERS.map((value) => ({ value, label: t(`labels.papers.${value}`) }))}
        value={paper}
        onChange={setPaper}
      />
      <Text variant="caption" color="secondary" align="center">
        {describePaper()}
      </Text>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        icon="printer-outline"
        label={t('labels.confirm')}
        isLoading={isPrinting}
        onPress={() => printLabels(paper === 'sheets' ? 'printSheets' : 'receiptPrinter')}
      />
      <Button
        variant="secondary"
        icon="file-pdf-box"
        label={t('labels.sharePdf')}
        disabled={isPrinting}
        onPress={() => printLabels('sharePdf')}
      />
    </Sheet>
  );
}
