import { formatMoney } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { MainFigure } from '@/components/molecules/MainFigure';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { useContainerReturn } from '@/hooks/pricing/useContainerReturn';
import { useDrawerCheck } from '@/hooks/shifts/useDrawerCheck';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useTranslation } from '@/i18n/useTranslation';

import { ContainerStepper } from './ContainerStepper';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';
import { ProductPicture } from '../shared/ProductPicture';

/** Pays back the deposit of empty containers, with no ticket. */
export function ContainerReturnScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const { showToast } = useFeedback();
  const shift = useOpenShift();
  const checkDrawer = useDrawerCheck();
  const { containers, totalCents, setCount, submitRefund } = useContainerReturn();
  const { allowLeaving } = useDiscardGuard(totalCents > 0);
  const amount = formatMoney(totalCents);

  const refund = useAction(async () => {
    if (!shift || !(await checkDrawer(shift.id, totalCents))) return;
    await submitRefund(shift.id);
    allowLeaving();
    closeScreen();
    showToast({ message: t('pricing.containers.refunded', { amount }) });
  });

  if (containers.length === 0)
    return (
      <Screen title={t('pricing.containers.title')}>
        <EmptyState
          icon="bottle-soda-classic-outline"
          title={t('pricing.containers.emptyTitle')}
          message={t('pricing.containers.emptyMessage')}
        />
      </Screen>
    );
  return (
    <Screen
      title={t('pricing.containers.title')}
      footer={
        <Button
          label={t('pricing.containers.refund')}
          detail={totalCents > 0 ? amount : undefined}
          disabled={totalCents === 0}
          isLoading={refund.isRunning}
          onPress={refund.run}
        />
      }
    >
      <MainFigure label={t('pricing.containers.toRefund')} value={amount} />
      <Section title={t('pricing.containers.question')}>
        <RowGroup>
          {containers.map(({ depositCents, products, count }) => {
            const title = t('pricing.containers.name', { amount: formatMoney(depositCents) });
            return (
              <ListRow
                key={depositCents}
                title={title}
                subtitle={describeProducts(products)}
                leading={<ProductPicture product={products[0]} />}
                trailing={
                  <ContainerStepper
                    label={title}
                    count={count}
                    onChange={(newCount) => setCount(depositCents, newCount)}
                  />
                }
              />
            );
          })}
        </RowGroup>
      </Section>
      {!shift && <OpenShiftSheet onOpened={() => undefined} onClose={() => navigation.goBack()} />}
    </Screen>
  );
}

/** `Refresco 2 L, Agua mineral +3`. */
function describeProducts(products: readonly { name: string }[]): string {
  const names = products.slice(0, 2).map(({ name }) => name);
  const otherCount = products.length - names.length;
  return otherCount > 0 ? `${names.join(', ')} +${otherCount}` : names.join(', ');
}
