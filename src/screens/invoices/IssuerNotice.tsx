import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/molecules/Notice';
import { useSealExpiry } from '@/hooks/invoices/useSealExpiry';
import { usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

/** Shown when the store has no seal certificate, or it is about to expire. */
export function IssuerNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = usePermission('manageStore');
  const expiry = useSealExpiry();
  if (expiry && !expiry.needsRenewal) return null;

  const title = expiry
    ? t(`invoices.issuer.${expiry.isExpired ? 'expiredTitle' : 'expiringTitle'}`, {
        date: expiry.date,
      })
    : t('invoices.issuer.missingTitle');
  const ownerMessage = t(`invoices.issuer.${expiry ? 'renew' : 'missingMessage'}`);
  const settingsAction = {
    label: t('invoices.issuer.configure'),
    onPress: () => navigation.navigate('InvoiceSettings'),
  };
  return (
    <Notice
      tone={expiry?.isExpired ? 'danger' : 'warning'}
      title={title}
      message={isOwner ? ownerMessage : t('invoices.issuer.askOwner')}
      action={isOwner ? settingsAction : undefined}
    />
  );
}
