import { formatMoney, type Cents } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

interface StampButtonProps {
  totalCents: Cents | undefined;
  isLoading: boolean;
  disabled: boolean;
  onPress(): void;
}

/** Requests the stamp, now or when the connection returns. It is disabled until the store has an issuer. */
export function StampButton({ totalCents, disabled, ...props }: StampButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { issuer } = useStoreProfile();
  return (
    <Button
      {...props}
      label={t(isOnline ? 'invoices.stamp' : 'invoices.editor.queue')}
      detail={totalCents ? formatMoney(totalCents) : undefined}
      disabled={disabled || !issuer}
    />
  );
}
