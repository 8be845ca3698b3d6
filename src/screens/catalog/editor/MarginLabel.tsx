import { calculateMargin, formatMoney, parseMoney, parseQuantity } from '@marchante/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Row } from '@/components/atoms/Stack';

import type { EditorProps } from './fields';

/** What one presentation earns, once its price and the product's cost are typed. */
export function MarginLabel({ editor, index }: EditorProps & { index: number }) {
  const { t } = useTranslation();
  const [price, factor, cost] = useWatch({
    control: editor.form.control,
    name: [`presentations.${index}.price`, `presentations.${index}.factor`, 'cost'],
  });
  const priceCents = parseMoney(price ?? '');
  const factorMilli = parseQuantity(factor ?? '');
  const costCents = parseMoney(cost ?? '');
  if (!priceCents || priceCents < 0 || !factorMilli || !costCents) return null;

  const { profitCents, percent } = calculateMargin({ priceCents, factorMilli, costCents });
  const amount = formatMoney(Math.abs(profitCents));
  return (
    <Row>
      {profitCents < 0 ? (
        <Badge tone="danger" icon="trending-down" label={t('catalog.editor.loss', { amount })} />
      ) : (
        <Badge
          tone="success"
          icon="trending-up"
          label={t('catalog.editor.margin', { amount, percent })}
        />
      )}
    </Row>
  );
}
