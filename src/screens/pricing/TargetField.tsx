import type { PromotionTarget } from '@marchante/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { useFormField } from '@/components/molecules/FormTextField';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import type { PromotionForm } from '@/hooks/pricing/usePromotionForm';
import { useTargetDescription } from '@/hooks/pricing/useTargetDescription';
import { useTranslation } from '@/i18n/useTranslation';

import { TargetPicture } from './TargetPicture';
import { TargetSheet } from './TargetSheet';
import { formatProductPrice } from '../checkout/formatUnitPrice';

export function TargetField({ form }: { form: PromotionForm }) {
  const { t } = useTranslation();
  const { control, presentations, selectTarget } = form;
  const target = useWatch({ control, name: 'target' });
  const { error } = useFormField({ control, name: 'target' });
  const describeTarget = useTargetDescription();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getRowProps(selected: PromotionTarget) {
    const { name, product } = describeTarget(selected);
    const count = new Set(presentations.map((entry) => entry.product.id)).size;
    return {
      title: name,
      subtitle:
        selected.type === 'product'
          ? product && formatProductPrice(t, product)
          : `${t(`pricing.target.types.${selected.type}`)} · ${t('pricing.target.productCount', { count })}`,
      leading: <TargetPicture target={selected} product={product} />,
    };
  }

  const rowProps = target
    ? getRowProps(target)
    : { title: t('pricing.target.choose'), leading: <IconTile icon="magnify" /> };
  return (
    <Section title={t('pricing.target.title')}>
      <RowGroup>
        <ListRow hasChevron {...rowProps} onPress={() => setIsSheetOpen(true)} />
      </RowGroup>
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {isSheetOpen && (
        <TargetSheet
          onSelect={(selected) => {
            setIsSheetOpen(false);
            selectTarget(selected);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
