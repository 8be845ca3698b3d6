import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/themes';

import { getContentColor, type ContentColor } from './Text';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'default' }: IconProps) {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={getContentColor(usePalette(), color)}
    />
  );
}
