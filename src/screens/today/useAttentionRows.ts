import {
  calculateLayawayBalance,
  formatMoney,
  getOwedRefund,
  OVERDUE_DAY_COUNT,
  sumCents,
  sumSupplierDebts,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { useSealExpiry } from '@/hooks/invoices/useSealExpiry';
import type { Attention } from '@/hooks/today/useAttention';
import { useFeature } from '@/hooks/useAccess';
import { useFormat } from '@/hooks/useFormat';
import { useUpcomingDay } from '@/hooks/useUpcomingDay';
import { useTranslation } from '@/i18n/useTranslation';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tokens';

interface AttentionRow {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress(): void;
}

/** Undefined stands for a subject with nothing pending. */
type OptionalRow = AttentionRow | undefined;

function useLossRow({ lossProducts }: Attention): OptionalRow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [product] = lossProducts;
  if (!product) return undefined;
  return {
    icon: 'trending-down',
    tone: 'danger',
    title: t('today.losses.title', { count: lossProducts.length, name: product.name }),
    subtitle: t('today.losses.hint', { count: lossProducts.length }),
    onPress: () => navigation.navigate('PriceReview', { type: 'loss' }),
  };
}

function useExpiryRow({ expiringGoods }: Attention): OptionalRow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getToday } = useFormat();
  const formatUpcomingDay = useUpcomingDay();
  const [soonest] = expiringGoods;
  if (!soonest) return undefined;
  const state = soonest.expiryDate < getToday() ? 'expired' : 'expires';
  const otherCount = new Set(expiringGoods.map(({ product }) => product.id)).size - 1;
  return {
    icon: 'calendar-alert-outline',
    tone: state === 'expired' ? 'danger' : 'warning',
    title: t(`today.expiry.${state}`, {
      name: soonest.product.name,
      day: formatUpcomingDay(soonest.expiryDate),
    }),
    subtitle:
      otherCount > 0
        ? t('today.expiry.others', { count: otherCount })
        : t(`today.expiry.${state}Hint`),
    onPress: () => navigation.navigate('ExpiringGoods'),
  };
}

function useOverdueDebtRow({ overdueAccounts }: Attention): OptionalRow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = overdueAccounts.length;
  if (count === 0) return undefined;
  const amount = formatMoney(sumCents(overdueAccounts.map(({ balanceCents }) => balanceCents)));
  return {
    icon: 'notebook-outline',
    tone: 'accent',
    title: t('today.overdue.title', { count, dayCount: OVERDUE_DAY_COUNT }),
    subtitle: t('today.overdue.owed', { count, amount }),
    onPress: () => navigation.navigate('OverdueCustomers'),
  };
}

function useLayawayRow({ overdueLayaways }: Attention): OptionalRow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [layaway, ...otherLayaways] = overdueLayaways;
  if (!layaway) return undefined;
  const amount = formatMoney(sumCents(overdueLayaways.map(calculateLayawayBalance)));
  return {
    icon: 'tag-heart-outline',
    tone: 'warning',
    title: t('today.layaways.title', { count: overdueLayaways.length }),
    subtitle: t('today.layaways.balance', { amount }),
    onPress: () =>
      otherLayaways.length > 0
        ? navigation.navigate('Layaways')
        : navigation.navigate('LayawayDetail', { layawayId: layaway.id }),
  };
}

function useSupplierDebtRow({ supplierDebts }: Attention): OptionalRow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (supplierDebts.length === 0) return undefined;
  return {
    icon: 'cash-clock',
    tone: 'warning',
    title: t('purchasing.debts.total', { amount: formatMoney(sumSupplierDebts(supplierDebts)) }),
    subtitle: t('purchasing.debts.supplierCount', { count: supplierDebts.length }),
    onPress: () => navigation.navigate('SupplierDebts'),
  };
}

/** Leads to the oldest refund. The next one takes its row once it is paid. */
function useRefundRow({ owedRefunds }: Attention): OptionalRow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [charge, ...otherCharges] = owedRefunds;
  if (!charge?.saleId) return undefined;
  const { saleId } = charge;
  return {
    icon: 'credit-card-refund-outline',
    tone: 'danger',
    title: t('today.refunds.title', { amount: formatMoney(getOwedRefund(charge)) }),
    subtitle:
      otherCharges.length > 0
        ? t('today.refunds.others', { count: otherCharges.length })
        : t('today.refunds.hint'),
    onPress: () => navigation.navigate('SaleDetail', { saleId }),
  };
}

/** Leads to the newest invoice, whose screen opens on every plan, unlike the list. */
function useInvoiceRow({ invoices }: Attention): OptionalRow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [invoice] = invoices;
  if (!invoice) return undefined;
  return {
    icon: 'file-alert-outline',
    tone: 'warning',
    title: t('today.invoices.title', { count: invoices.length }),
    subtitle: t('today.invoices.hint', { count: invoices.length }),
    onPress: () => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id }),
  };
}

function useSealRow(): OptionalRow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expiry = useSealExpiry();
  const { isIncluded } = useFeature('invoicing');
  if (!isIncluded || !expiry?.needsRenewal) return undefined;
  return {
    icon: 'certificate-outline',
    tone: expiry.isExpired ? 'danger' : 'warning',
    title: t(`invoices.issuer.${expiry.isExpired ? 'expiredTitle' : 'expiringTitle'}`, {
      date: expiry.date,
    }),
    subtitle: t('invoices.issuer.renew'),
    onPress: () => navigation.navigate('InvoiceSettings'),
  };
}

function useReviewRow({ openFlagCount }: Attention): OptionalRow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (openFlagCount === 0) return undefined;
  return {
    icon: 'flag-outline',
    tone: 'warning',
    title: t('today.flags.title', { count: openFlagCount }),
    subtitle: t('today.flags.hint', { count: openFlagCount }),
    onPress: () => navigation.navigate('ReviewList'),
  };
}

function useRejectionRow({ rejectedItemCount }: Attention): OptionalRow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (rejectedItemCount === 0) return undefined;
  return {
    icon: 'cloud-alert-outline',
    tone: 'danger',
    title: t('today.rejections.title', { count: rejectedItemCount }),
    subtitle: t('today.rejections.hint', { count: rejectedItemCount }),
    onPress: () => navigation.navigate('RejectedItems'),
  };
}

/** One row for each subject that has something pending. Their icons differ. */
export function useAttentionRows(attention: Attention): AttentionRow[] {
  return [
    useLossRow(attention),
    useExpiryRow(attention),
    useOverdueDebtRow(attention),
    useLayawayRow(attention),
    useRefundRow(attention),
    useInvoiceRow(attention),
    useSealRow(),
    useRejectionRow(attention),
    useReviewRow(attention),
    useSupplierDebtRow(attention),
  ].filter((row) => row !== undefined);
}
