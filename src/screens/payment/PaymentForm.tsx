import { useState } from 'react';

import type { MethodChoice } from '@/hooks/payment/usePaymentMethods';

import { PaymentEntry, type PaymentFormProps } from './PaymentEntry';

/** Takes the payments of an amount, one at a time. It knows nothing of carts. */
export function PaymentForm(props: PaymentFormProps) {
  const paymentCount = props.controller.progress.payments.length;
  const [selection, setSelection] = useState({ method: 'cash' as MethodChoice, paymentCount });
  // After a part is paid no method is selected, so that a double tap cannot pay the rest.
  const defaultMethod = paymentCount === 0 ? 'cash' : undefined;
  return (
    <PaymentEntry
      {...props}
      key={paymentCount}
      method={selection.paymentCount === paymentCount ? selection.method : defaultMethod}
      onSelectMethod={(method) => setSelection({ method, paymentCount })}
      onSelectNextMethod={(method) => setSelection({ method, paymentCount: paymentCount + 1 })}
    />
  );
}
