import { calculateOrderTotal, formatPhoneNumber, type StoreDocument } from '@marchante/domain';
import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { Sheet } from '@/components/organisms/Sheet';
import { useOrderSending, type OrderChannel } from '@/hooks/purchasing/useOrderSending';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

interface SendOrderSheetProps {
  order: StoreDocument<'purchaseOrders'>;
  onClose(): void;
}

export function SendOrderSheet({ order, onClose }: SendOrderSheetProps) {
  const { t } = useTranslation();
  const supplier = useDocument('suppliers', order.supplierId);
  const hasCosts = usePermission('viewCost') && calculateOrderTotal(order.lines) > 0;
  const [omitsCosts, setOmitsCosts] = useState(Boolean(supplier?.omitsCosts));
  const sendOrder = useOrderSending(order, omitsCosts);
  const send = useAction(async (channel: OrderChannel) => {
    await sendOrder(channel);
    onClose();
  }, 'inline');

  return (
    <Sheet title={t('purchasing.order.send')} subtitle={supplier?.name} onClose={onClose}>
      {send.errorMessage ? <Notice tone="danger" message={send.errorMessage} /> : null}
      {hasCosts && (
        <RowGroup>
          <SwitchRow
            label={t('purchasing.order.includeCosts')}
            description={t(`purchasing.order.${omitsCosts ? 'costsOmitted' : 'costsIncluded'}`)}
            value={!omitsCosts}
            onChange={(includesCosts) => setOmitsCosts(!includesCosts)}
          />
        </RowGroup>
      )}
      <RowGroup>
        <ListRow
          hasChevron
          title={t('purchasing.order.whatsApp')}
          subtitle={
            supplier?.phoneNumber
              ? formatPhoneNumber(supplier.phoneNumber)
              : t('purchasing.order.chooseContact')
          }
          leading={<IconTile icon="whatsapp" tone="success" />}
          onPress={() => send.run('whatsApp')}
        />
        <ListRow
          hasChevron
          title={t('purchasing.order.email')}
          subtitle={supplier?.email ?? t('purchasing.order.chooseAddress')}
          leading={<IconTile icon="email-outline" tone="info" />}
          onPress={() => send.run('email')}
        />
        <ListRow
          hasChevron
          title={t('common.share')}
          subtitle={t('purchasing.order.shareHint')}
          leading={<IconTile icon="share-variant-outline" />}
          onPress={() => send.run('shareSheet')}
        />
      </RowGroup>
    </Sheet>
  );
}
