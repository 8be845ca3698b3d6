import { formatMoney, type StoreDocument } from '@marchante/domain';
import { useState } from 'react';

import { Notice } from '@/components/molecules/Notice';
import { useUnattachedCharges } from '@/hooks/terminals/useUnattachedCharges';
import { useTranslation } from '@/i18n/useTranslation';

import { UnattachedChargeSheet } from './UnattachedChargeSheet';

interface ChargeNoticeProps {
  charge: StoreDocument<'payments'>;
  otherCount: number;
}

function ChargeNotice({ charge, otherCount }: ChargeNoticeProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const state = charge.status === 'approved' ? 'approved' : 'pending';
  const amount = formatMoney(charge.amountCents - charge.refundedCents);
  return (
    <>
      <Notice
        tone="warning"
        icon="credit-card-clock-outline"
        title={t(`terminals.unattached.${state}Title`, { amount })}
        message={
          otherCount > 0
            ? t('terminals.unattached.others', { count: otherCount })
            : t(`terminals.unattached.${state}Message`)
        }
        action={{ label: t('terminals.unattached.review'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && <UnattachedChargeSheet charge={charge} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Shows the newest Point charge that has no sale, until it is attached to one, refunded or declined. */
export function UnattachedChargeNotice() {
  const charges = useUnattachedCharges();
  const charge = charges.at(-1);
  return charge ? (
    <ChargeNotice key={charge.id} charge={charge} otherCount={charges.length - 1} />
  ) : null;
}
