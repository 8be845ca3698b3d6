import { getPromotionUnit, getPresentations, getUnitKey } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { ListRow } from '@/components/molecules/ListRow';
import { formatPromotionLabel } from '@/hooks/pricing/promotionLabel';
import type { PromotionListEntry } from '@/hooks/pricing/usePromotionList';
import { useScheduleText } from '@/hooks/pricing/useScheduleText';
import { useTranslation } from '@/i18n/useTranslation';

import { TargetPicture } from './TargetPicture';

const STATUS_TONES = { running: 'success', upcoming: 'info', ended: 'neutral' } as const;

/** The name of the box or package that the promotion counts. A label already shows any other unit. */
function findPackageLabel({ promotion: { unit }, product }: PromotionListEntry) {
  if (!product || (unit?.kind !== 'box' && unit?.kind !== 'other')) return undefined;
  return getPresentations(product).find(
    (presentation) => getUnitKey(getPromotionUnit(presentation)) === getUnitKey(unit),
  )?.label;
}

export function PromotionRow(entry: PromotionListEntry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeSchedule } = useScheduleText();
  const { promotion, name, product, status } = entry;
  const { id, target, rule, unit } = promotion;
  const details = [
    target.type === 'product' ? undefined : t(`pricing.target.types.${target.type}`),
    findPackageLabel(entry),
    describeSchedule(promotion, status),
  ];
  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<TargetPicture target={target} product={product} />}
      trailing={
        <Badge
          tone={STATUS_TONES[status]}
          label={formatPromotionLabel(t, rule, unit?.kind ?? 'piece')}
        />
      }
      onPress={() => navigation.navigate('PromotionEditor', { promotionId: id })}
    />
  );
}
