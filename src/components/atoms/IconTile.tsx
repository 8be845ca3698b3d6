import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/themes';
import { RADIUS, type Tone } from '@/theme/tokens';

import { Icon } from './Icon';
import { Column } from './Stack';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'accent', size = 40, isRound }: IconTileProps) {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        backgroundColor,
        borderRadius: isRound ? size / 2 : RADIUS.key,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </Column>
  );
}
