import { formatVariantName } from '@marchante/domain';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Sheet } from '@/components/organisms/Sheet';
import { usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

import { BarcodeField, EditorSwitch, MoneyField, type EditorProps } from './fields';
import { MarginLabel } from './MarginLabel';

interface VariantDetailsSheetProps extends EditorProps {
  /** Of the cell in the form's `variants`. */
  index: number;
  onClose(): void;
}

export function VariantDetailsSheet({ editor, index, onClose }: VariantDetailsSheetProps) {
  const { t } = useTranslation();
  const canViewCost = usePermission('viewCost');
  const path = `variants.${index}` as const;
  const cell = useWatch({ control: editor.form.control, name: path });
  return (
    <Sheet title={formatVariantName('', cell)} onClose={onClose}>
      <RowGroup>
        <EditorSwitch
          editor={editor}
          name={`${path}.isOffered`}
          label={t('catalog.variants.isOffered')}
          description={t('catalog.variants.isOfferedHint')}
        />
      </RowGroup>
      {cell.isOffered && (
        <>
          <BarcodeField
            editor={editor}
            name={`${path}.barcode`}
            label={t('catalog.editor.barcode')}
            placeholder={t('catalog.editor.optional')}
          />
          <Row gap="md" align="flex-start">
            <MoneyField
              editor={editor}
              name={`${path}.price`}
              label={t('catalog.variants.price')}
              placeholder={t('catalog.variants.sameAsModel')}
              fill
            />
            {canViewCost && (
              <MoneyField
                editor={editor}
                name={`${path}.cost`}
                label={t('catalog.variants.cost')}
                placeholder={t(
                  cell.lacksCost ? 'catalog.variants.noCost' : 'catalog.variants.sameAsModel',
                )}
                fill
              />
            )}
          </Row>
          {!(cell.lacksCost && !cell.cost) && (
            <MarginLabel editor={editor} index={0} variant={cell} />
          )}
        </>
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
