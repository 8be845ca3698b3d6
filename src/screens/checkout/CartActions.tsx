import { memo } from 'react';

import { Row } from '@/components/atoms/Stack';

import { ChargeButton } from './ChargeButton';
import { HoldButton } from './HoldButton';

export const CartActions = memo(function CartActions() {
  return (
    <Row>
      <HoldButton />
      <ChargeButton />
    </Row>
  );
});
