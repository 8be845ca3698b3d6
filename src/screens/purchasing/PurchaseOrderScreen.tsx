import type { StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { TicketCard } from '@/components/organisms/TicketCard';
import { Screen } from '@/components/templates/Screen';
import { useOrderActions } from '@/hooks/purchasing/useOrderActions';
import { useOrderTicket } from '@/hooks/purchasing/useOrderTicket';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { OrderStatusNotice } from './OrderStatusNotice';
import { ReceivedOrder } from './ReceivedOrder';
import { SendOrderSheet } from './SendOrderSheet';
import { DocumentLoader } from '../shared/DocumentLoader';

export function PurchaseOrderScreen() {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collection="purchaseOrders"
      id={useScreenParams<'PurchaseOrder'>().purchaseOrderId}
      title={t('purchasing.order.title')}
      missingState={{ icon: 'file-question-outline', title: t('inventory.missingDocument') }}
    >
      {(order) =>
        order.receipt ? (
          <ReceivedOrder order={order} receipt={order.receipt} />
        ) : (
          <OpenOrder order={order} />
        )
      }
    </DocumentLoader>
  );
}

function OpenOrder({ order }: { order: StoreDocument<'purchaseOrders'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const { askConfirmation } = useFeedback();
  const { deleteOrder } = useOrderActions();
  const ticket = useOrderTicket(order);
  const [isSending, setIsSending] = useState(false);
  const { status, id: purchaseOrderId } = order;

  const remove = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('purchasing.order.deleteTitle'),
      message: t('purchasing.order.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteOrder(purchaseOrderId);
    closeScreen();
  });

  const sendAction = {
    label: t(status === 'draft' ? 'purchasing.order.send' : 'purchasing.order.resend'),
    onPress: () => setIsSending(true),
  };
  const receiveAction = {
    label: t('purchasing.order.receive'),
    onPress: () => navigation.navigate('GoodsReceipt', { purchaseOrderId }),
  };

  return (
    <Screen
      title={t('purchasing.order.title')}
      headerRight={
        <Row gap="none">
          <IconButton
            icon="trash-can-outline"
            label={t('purchasing.order.delete')}
            onPress={remove.run}
          />
          <IconButton
            icon="pencil-outline"
            label={t('purchasing.editor.editTitle')}
            onPress={() => navigation.navigate('PurchaseOrderEditor', { purchaseOrderId })}
          />
        </Row>
      }
      footer={
        status === 'draft' ? (
          <Button icon="send-outline" {...sendAction} />
        ) : (
          <Button {...receiveAction} />
        )
      }
    >
      <OrderStatusNotice order={order} />
      <TicketCard ticket={ticket} />
      {status === 'draft' && <Button variant="secondary" icon="truck-outline" {...receiveAction} />}
      {status === 'sent' && <Button variant="secondary" icon="send-outline" {...sendAction} />}
      {isSending && <SendOrderSheet order={order} onClose={() => setIsSending(false)} />}
    </Screen>
  );
}
