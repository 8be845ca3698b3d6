import { getOrderTimeMs, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { Notice } from '@/components/molecules/Notice';
import { TicketCard } from '@/components/organisms/TicketCard';
import { Screen } from '@/components/templates/Screen';
import { useOrderActions } from '@/hooks/purchasing/useOrderActions';
import { useOrderTicket } from '@/hooks/purchasing/useOrderTicket';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useScreenParams } from '@/hooks/useScreenParams';

import { ORDER_APPEARANCES } from './orderAppearance';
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
      {(order) => <PurchaseOrderDetail order={order} />}
    </DocumentLoader>
  );
}

function PurchaseOrderDetail({ order }: { order: StoreDocument<'purchaseOrders'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const { formatDayAndTime } = useFormat();
  const { deleteOrder } = useOrderActions();
  const ticket = useOrderTicket(order);
  const receiver = useDocument('members', order.receipt?.memberId);
  const [isSending, setIsSending] = useState(false);
  const { status, id: purchaseOrderId } = order;
  const isOpen = !order.receipt;
  const time = [formatDayAndTime(getOrderTimeMs(order)), receiver?.displayName]
    .filter(Boolean)
    .join(' · ');

  const remove = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('purchasing.order.deleteTitle'),
      message: t('purchasing.order.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteOrder(purchaseOrderId);
    navigation.goBack();
  });

  const sendAction = {
    label: t(status === 'draft' ? 'purchasing.order.send' : 'purchasing.order.resend'),
    onPress: () => setIsSending(true),
  };
  const receiveAction = {
    label: t('purchasing.order.receive'),
    onPress: () => navigation.navigate('GoodsReceipt', { purchaseOrderId }),
  };
  const footers = {
    draft: <Button icon="send-outline" {...sendAction} />,
    sent: <Button {...receiveAction} />,
    received: <Button label={t('common.done')} onPress={() => navigation.goBack()} />,
    reversed: null,
  };

  return (
    <Screen
      title={t('purchasing.order.title')}
      headerRight={
        isOpen && (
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
        )
      }
      footer={footers[status]}
    >
      <Notice
        {...ORDER_APPEARANCES[status]}
        title={t(`purchasing.statuses.${status}`)}
        message={t(`purchasing.order.${status}Notice`, { time })}
      />
      <TicketCard ticket={ticket} />
      {status === 'draft' && <Button variant="secondary" icon="truck-outline" {...receiveAction} />}
      {status === 'sent' && <Button variant="secondary" icon="send-outline" {...sendAction} />}
      {isSending && <SendOrderSheet order={order} onClose={() => setIsSending(false)} />}
    </Screen>
  );
}
