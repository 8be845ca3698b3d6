import { taxRateSchema } from '@marchante/domain';
import { useWatch } from 'react-hook-form';

import { Column, Row } from '@/components/atoms/Stack';
import { Field } from '@/components/molecules/Field';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

import { MoneyField, type EditorProps } from './fields';
import { MarginLabel } from './MarginLabel';
import { OwnPriceNotices } from './OwnPriceNotices';
import { PresentationPriceField } from './PresentationPriceField';
import { useIsBillPayment } from './useIsBillPayment';
import { ProductPromotionRow } from '../../pricing/ProductPromotionRow';

export function PriceSection({ editor }: EditorProps) {
  const { t } = useTranslation();
  const canViewCost = usePermission('viewCost');
  const isBillPayment = useIsBillPayment(editor);
  const product = editor.context.edited?.product;
  const { control, setValue } = editor.form;
  const [baseUnit, isOpenPrice, taxRate, label] = useWatch({
    control,
    name: ['baseUnit', 'isOpenPrice', 'taxRate', 'presentations.0.label'],
  });
  return (
    <Section title={t('catalog.editor.priceSection')}>
      <Column>
        <Row gap="md" align="flex-start">
          <PresentationPriceField
            editor={editor}
            index={0}
            label={
              isBillPayment
                ? t('pricing.billPayment.commission')
                : t('catalog.editor.priceOf', { label: label.toLowerCase() })
            }
            placeholder={isOpenPrice && !isBillPayment ? t('catalog.list.openPrice') : undefined}
          />
          {canViewCost && !isBillPayment && (
            <MoneyField
              editor={editor}
              name="cost"
              label={t(`catalog.editor.costPer.${baseUnit}`)}
              placeholder={t('catalog.editor.optional')}
              fill
            />
          )}
        </Row>
        {!isBillPayment && <MarginLabel editor={editor} index={0} />}
        <OwnPriceNotices editor={editor} />
        {product && !isBillPayment && !isOpenPrice && <ProductPromotionRow product={product} />}
        <Field
          label={t('catalog.editor.taxRate')}
          hint={t(`catalog.editor.taxHints.${taxRate ?? 'unset'}`)}
        >
          <SegmentedControl
            choices={taxRateSchema.options.map((rate) => ({
              value: rate,
              label: t(`catalog.taxRates.${rate}`),
            }))}
            value={taxRate}
            onChange={(rate) => setValue('taxRate', rate, { shouldDirty: true })}
          />
        </Field>
      </Column>
    </Section>
  );
}
