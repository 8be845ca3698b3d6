import { formatMoney, formatPhoneNumber, getCollectedAmount } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { useWorkspace } from '@/hooks/appContext';
import { describeInstalment } from '@/hooks/layaways/layawayText';
import { useLayawayActions } from '@/hooks/layaways/useLayawayActions';
import { useLayawayMessages } from '@/hooks/layaways/useLayawayTicket';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { DueDateRow } from './DueDateRow';
import { LayawayBalanceCard } from './LayawayBalanceCard';
import { LayawayGoods } from './LayawayGoods';
import { LayawayLoader, type LayawayProps } from './LayawayLoader';
import { LayawayTicketActions } from './LayawayTicketActions';
import { OpenLayawayActions } from './OpenLayawayActions';
import { CreditNoteOffer } from '../invoices/CreditNoteOffer';

function CustomerRow({ layaway }: LayawayProps) {
  const { t } = useTranslation();
  const customer = useDocument('customers', layaway.customerId);
  const { sendReminder } = useLayawayMessages(layaway);
  return (
    <ListRow
      title={customer?.name ?? t('customers.detail.missing')}
      subtitle={customer?.phoneNumber ? formatPhoneNumber(customer.phoneNumber) : undefined}
      leading={<IconTile icon="account-outline" />}
      trailing={
        layaway.status === 'open' && (
          <IconButton
            icon="whatsapp"
            label={t('layaways.reminder.action')}
            onPress={sendReminder}
          />
        )
      }
    />
  );
}

function Instalments({ layaway }: LayawayProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const getMemberName = useMemberNames();
  const rows = layaway.instalments.map((instalment, index) => {
    const { paidAtMs, memberId, excessCents = 0 } = instalment;
    const caption = `${formatDayAndTime(paidAtMs)} · ${getMemberName(memberId)}`;
    const excess = `${t('layaways.excess')}: ${formatMoney(excessCents)}`;
    return (
      <ListRow
        key={index}
        title={describeInstalment(t, layaway, instalment)}
        subtitle={excessCents > 0 ? `${caption}\n${excess}` : caption}
        value={formatMoney(getCollectedAmount(instalment) + excessCents)}
      />
    );
  });
  return <RowGroup>{rows.reverse()}</RowGroup>;
}

function LayawayDetail({ layaway }: LayawayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useWorkspace();
  const mayCancel = usePermission('voidSales');
  const readsAllSales = usePermission('viewAllShifts');
  const { id: layawayId, receiptNumber, status, close } = layaway;
  const dueDateChange = useAction(useLayawayActions(layawayId).setDueDate);
  const isOpen = status === 'open';
  const canOpenSale = status === 'delivered' && (readsAllSales || close?.memberId === member.id);

  function renderFooter() {
    if (isOpen) return <OpenLayawayActions layaway={layaway} />;
    if (!canOpenSale) return undefined;
    return (
      <Button
        label={t('layaways.detail.openSale')}
        onPress={() => navigation.navigate('SaleDetail', { saleId: layawayId })}
      />
    );
  }

  return (
    <Screen title={t('layaways.name', { receiptNumber })} footer={renderFooter()}>
      <LayawayBalanceCard layaway={layaway} />
      {status === 'cancelled' && <CreditNoteOffer sale={layaway} />}
      <RowGroup>
        <CustomerRow layaway={layaway} />
        {isOpen && <DueDateRow dueDate={layaway.dueDate} onChange={dueDateChange.run} />}
      </RowGroup>
      <Section title={t(`layaways.detail.goods.${status}`)}>
        <LayawayGoods lines={layaway.lines} />
      </Section>
      <Section title={t('layaways.detail.instalments')}>
        <Instalments layaway={layaway} />
      </Section>
      <LayawayTicketActions layaway={layaway} />
      {isOpen && mayCancel && (
        <Button
          variant="danger"
          icon="cancel"
          label={t('layaways.cancellation.title')}
          onPress={() => navigation.navigate('LayawayCancellation', { layawayId })}
        />
      )}
    </Screen>
  );
}

export function LayawayDetailScreen() {
  const { layawayId } = useScreenParams<'LayawayDetail'>();
  return <LayawayLoader layawayId={layawayId} component={LayawayDetail} />;
}
