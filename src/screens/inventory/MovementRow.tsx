import type { BaseUnit, ProductMovement, StockMovementReason } from '@marchante/domain';

import { Badge } from '@/components/atoms/Badge';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useStockFormat } from '@/hooks/inventory/useStockFormat';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tokens';

const APPEARANCES: Record<StockMovementReason, { icon: IconName; tone: Tone }> = {
  initial: { icon: 'package-variant-closed', tone: 'neutral' },
  sale: { icon: 'cart-outline', tone: 'accent' },
  void: { icon: 'cancel', tone: 'neutral' },
  return: { icon: 'keyboard-return', tone: 'neutral' },
  layaway: { icon: 'tag-heart-outline', tone: 'accent' },
  layawayCancellation: { icon: 'tag-off-outline', tone: 'neutral' },
  count: { icon: 'clipboard-check-outline', tone: 'info' },
  receive: { icon: 'truck-outline', tone: 'success' },
  adjust: { icon: 'tune-variant', tone: 'warning' },
};

export function MovementRow({ movement, line, unit }: ProductMovement & { unit: BaseUnit }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatStock } = useFormat();
  const { formatDelta } = useStockFormat();
  const author = useDocument('members', movement.memberId);
  const { reason, adjustmentReason, note, createdAtMs } = movement;
  const caption = [formatDayAndTime(createdAtMs), author?.displayName].filter(Boolean).join(' · ');
  const isReversal = reason === 'receive' && line.deltaMilli < 0;
  // An adjustment's note is free text. Any other movement's is a receipt number.
  const [titleParts, subtitleParts] = adjustmentReason
    ? [[t(`inventory.adjustmentReasons.${adjustmentReason}`)], [caption, note]]
    : [[t(`inventory.movementReasons.${isReversal ? 'reversal' : reason}`), note], [caption]];

  function formatValue(): string | undefined {
    if (line.deltaMilli !== 0) return formatDelta(line.deltaMilli, unit);
    return line.wastedMilli ? undefined : t('inventory.count.equal');
  }

  return (
    <ListRow
      title={titleParts.filter(Boolean).join(' ')}
      subtitle={subtitleParts.filter(Boolean).join('\n')}
      leading={<IconTile {...APPEARANCES[isReversal ? 'void' : reason]} />}
      value={formatValue()}
      trailing={
        line.wastedMilli !== undefined && (
          <Badge
            tone="warning"
            label={t('inventory.product.wasted', { quantity: formatStock(line.wastedMilli, unit) })}
          />
        )
      }
      detail={
        line.countedMilli === undefined
          ? undefined
          : t('inventory.product.counted', { quantity: formatStock(line.countedMilli, unit) })
      }
    />
  );
}
