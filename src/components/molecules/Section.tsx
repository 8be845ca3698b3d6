import type { ReactNode } from 'react';

import { Column, Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';

interface SectionProps {
  title: string;
  /** Shown at the right of the title. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row>
        <Text variant="overline" color="secondary" role="heading" fill>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
