import {
  formatCfdiUse,
  formatTaxRegime,
  formatPhoneNumber,
  type Customer,
} from '@marchante/domain';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Row } from '@/components/atoms/Stack';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Sheet } from '@/components/organisms/Sheet';
import { useServices } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

/** Shortcuts to dial the customer and to read their tax details. */
export function CustomerFacts({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const [isTaxSheetOpen, setIsTaxSheetOpen] = useState(false);
  const { name, phoneNumber, taxDetails } = customer;
  const call = useAction(() => sharing.openUrl(`tel:${phoneNumber}`));
  if (!phoneNumber && !taxDetails) return null;
  return (
    <Row wrap>
      {phoneNumber ? (
        <Badge icon="phone-outline" label={formatPhoneNumber(phoneNumber)} onPress={call.run} />
      ) : null}
      {taxDetails && (
        <Badge
          icon="file-document-outline"
          label={t('customers.detail.taxDetails')}
          onPress={() => setIsTaxSheetOpen(true)}
        />
      )}
      {taxDetails && isTaxSheetOpen && (
        <Sheet
          title={t('customers.detail.taxDetails')}
          subtitle={name}
          onClose={() => setIsTaxSheetOpen(false)}
        >
          <ValueRow label={t('invoices.fields.rfc')} value={taxDetails.rfc} />
          <ValueRow label={t('invoices.fields.legalName')} value={taxDetails.legalName} />
          <ValueRow label={t('invoices.fields.zip')} value={taxDetails.zip} />
          <ValueRow
            label={t('invoices.fields.taxRegime')}
            value={formatTaxRegime(taxDetails.taxRegime)}
          />
          <ValueRow
            label={t('invoices.fields.cfdiUse')}
            value={formatCfdiUse(taxDetails.cfdiUse)}
          />
        </Sheet>
      )}
    </Row>
  );
}
