import type { Member, Role } from '@marchante/domain';

import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { usePalette } from '@/theme/themes';
import type { Tone } from '@/theme/tokens';

export type MemberSummary = Pick<Member, 'displayName' | 'role' | 'active'>;

const ROLE_TONES: Record<Role, Tone> = { owner: 'accent', cashier: 'success', stock: 'info' };

export function MemberAvatar({ member, size = 40 }: { member: MemberSummary; size?: number }) {
  const tone = member.active ? ROLE_TONES[member.role] : 'neutral';
  const backgroundColor = usePalette().tones[tone].fill;
  const [initial = ''] = member.displayName;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      <Text variant={size > 48 ? 'figure' : 'button'} color={tone} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </Column>
  );
}
