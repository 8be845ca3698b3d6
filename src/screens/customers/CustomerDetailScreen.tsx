import { toCents, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Column } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { Section } from '@/components/molecules/Section';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { useLedger } from '@/hooks/customers/useLedger';
import { useStatementSharing } from '@/hooks/customers/useStatementSharing';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { BalanceCard } from './BalanceCard';
import { CustomerFacts } from './CustomerFacts';
import { CustomerPaymentFlow } from './CustomerPaymentFlow';
import { MovementRow } from './MovementRow';
import { PaymentDetailSheet } from './PaymentDetailSheet';
import { PayoutSheet } from './PayoutSheet';
import { CustomerLayaways } from '../layaways/CustomerLayaways';
import { OlderDocumentsFooter } from '../shared/OlderDocumentsFooter';

export function CustomerDetailScreen() {
  const { t } = useTranslation();
  const { customerId } = useScreenParams<'CustomerDetail'>();
  const customer = useDocument('customers', customerId);
  if (customer) return <CustomerDetail key={customer.id} customer={customer} />;
  return (
    <Screen title={t('customers.picker.title')}>
      <EmptyState icon="account-off-outline" title={t('customers.detail.missing')} />
    </Screen>
  );
}

function CustomerDetail({ customer }: { customer: StoreDocument<'customers'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = usePermission('editCustomers');
  const canPayOut = usePermission('manageStore');
  const isLoading = useIsLoadingDocuments();
  const ledger = useLedger(customer);
  const statement = useStatementSharing(customer, ledger);
  const { setArchived } = useCustomerActions();
  const restore = useAction(() => setArchived(customer.id, false));
  const [isPaying, setIsPaying] = useState(false);
  const [isPayingOut, setIsPayingOut] = useState(false);
  const [openPaymentId, setOpenPaymentId] = useState<string>();
  const { balanceCents, entries } = ledger;
  const openPayment = entries.find(({ movement }) => movement.id === openPaymentId)?.movement;

  const header = (
    <Column>
      {customer.isArchived && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('customers.detail.archived')}
          action={
            canEdit ? { label: t('customers.detail.restore'), onPress: restore.run } : undefined
          }
        />
      )}
      <BalanceCard customer={customer} balanceCents={balanceCents} />
      {(entries.length > 0 || balanceCents !== 0) && (
        <Button
          variant="secondary"
          icon="whatsapp"
          label={t('customers.detail.sendStatement')}
          isLoading={statement.isRunning}
          onPress={statement.run}
        />
      )}
      <CustomerFacts customer={customer} />
      <CustomerLayaways customerId={customer.id} />
      <Section title={t('customers.detail.movements')} />
    </Column>
  );
  const emptyState = isLoading ? (
    <SkeletonRows rowCount={3} />
  ) : (
    <EmptyState
      icon="notebook-outline"
      title={t('customers.detail.noMovements')}
      message={t('customers.detail.noMovementsMessage')}
    />
  );

  function renderMainAction() {
    if (balanceCents > 0)
      return <Button label={t('customers.payment.action')} onPress={() => setIsPaying(true)} />;
    if (balanceCents < 0 && canPayOut)
      return <Button label={t('customers.payout.action')} onPress={() => setIsPayingOut(true)} />;
    return undefined;
  }

  return (
    <Screen
      layout="fill"
      title={customer.name}
      headerRight={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label={t('customers.editor.editTitle')}
            onPress={() => navigation.navigate('CustomerEditor', { customerId: customer.id })}
          />
        )
      }
      footer={renderMainAction()}
    >
      <CardList
        items={entries}
        getKey={({ movement }) => movement.id}
        renderRow={(entry) => <MovementRow entry={entry} onOpenPayment={setOpenPaymentId} />}
        header={header}
        empty={emptyState}
        footer={<OlderDocumentsFooter list={ledger} label={t('customers.detail.loadOlder')} />}
      />
      {openPayment && (
        <PaymentDetailSheet
          payment={openPayment}
          customerName={customer.name}
          onClose={() => setOpenPaymentId(undefined)}
        />
      )}
      {isPayingOut && (
        <PayoutSheet
          customer={customer}
          storeCreditCents={toCents(Math.max(-balanceCents, 0))}
          onClose={() => setIsPayingOut(false)}
        />
      )}
      {isPaying && (
        <CustomerPaymentFlow
          customer={customer}
          balanceCents={balanceCents}
          onClose={() => setIsPaying(false)}
        />
      )}
    </Screen>
  );
}
