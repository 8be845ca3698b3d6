import { Row } from '@/components/atoms/Stack';

import { ChargeButton } from './ChargeButton';
import { HoldButton } from './HoldButton';

export function CartActions() {
  return (
    <Row>
      <HoldButton />
      <ChargeButton />
    </Row>
  );
}
