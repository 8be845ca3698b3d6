import { useWatch } from 'react-hook-form';

import { Column, Row } from '@/components/atoms/Stack';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useTranslation } from '@/i18n/useTranslation';

import { CurrentStockRow } from './CurrentStockRow';
import { EditorSwitch, QuantityField, type EditorProps } from './fields';

export function StockSection({ editor }: EditorProps) {
  const { t } = useTranslation();
  const product = editor.context.edited?.product;
  const [tracksStock, hasVariants] = useWatch({
    control: editor.form.control,
    name: ['tracksStock', 'hasVariants'],
  });

  return (
    <Section title={t('catalog.editor.stockSection')}>
      <Column>
        <RowGroup>
          <EditorSwitch
            editor={editor}
            name="tracksStock"
            label={t('catalog.editor.tracksStock')}
            description={t('catalog.editor.tracksStockHint')}
          />
          {product?.tracksStock && tracksStock && !hasVariants && (
            <CurrentStockRow product={product} />
          )}
        </RowGroup>
        {tracksStock && (
          <Row gap="md" align="flex-start">
            {!product && !hasVariants && (
              <QuantityField
                editor={editor}
                name="startingStock"
                label={t('catalog.editor.startingStock')}
                placeholder={t('catalog.editor.optional')}
                fill
              />
            )}
            <QuantityField
              editor={editor}
              name="lowStock"
              label={t('catalog.editor.lowStock')}
              placeholder={t('catalog.editor.optional')}
              fill
            />
          </Row>
        )}
      </Column>
    </Section>
  );
}
