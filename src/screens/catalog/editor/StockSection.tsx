import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/atoms/Stack';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useFeature, usePermission } from '@/hooks/useAccess';

import { EditorSwitch, QuantityField, type EditorProps } from './fields';
import { StockLabel } from '../../shared/StockLabel';

export function StockSection({ editor }: EditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdjust = usePermission('manageInventory');
  const { runOrOpenPlan } = useFeature('inventory');
  const product = editor.context.edited?.product;
  const [tracksStock, hasVariants] = useWatch({
    control: editor.form.control,
    name: ['tracksStock', 'hasVariants'],
  });

  const openStock = (productId: string) =>
    runOrOpenPlan(() => navigation.navigate('ProductStock', { productId }));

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
            <ListRow
              title={t('catalog.editor.currentStock')}
              trailing={<StockLabel product={product} />}
              hasChevron={canAdjust}
              onPress={canAdjust ? () => openStock(product.id) : undefined}
            />
          )}
        </RowGroup>
        {tracksStock && (
          <Row gap="md" align="flex-start">
            {!product && !hasVariants && (
              <QuantityField
                editor={editor}
                name="startingStock"
                label={t('catalog.editor.startingStock')}
                placeholder="0"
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
