import { zodResolver } from '@hookform/resolvers/zod';
import { groupBy, starterFormSchema } from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { useStarterProducts } from '@/hooks/catalog/useStarterProducts';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { StarterRow } from './StarterRow';
import { StepHeader } from './StepHeader';

export function StarterProductsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { trades } = useScreenParams<'StarterProducts'>();
  const { products, addProducts } = useStarterProducts(trades);
  const { control, handleSubmit, setFocus, clearErrors, formState } = useForm({
    resolver: zodResolver(starterFormSchema),
    defaultValues: { rows: products.map(() => ({ isTicked: false, price: '' })) },
  });
  const count = useWatch({
    control,
    compute: ({ rows }) => rows.filter((row) => row.isTicked).length,
  });
  const { allowLeaving } = useDiscardGuard(count > 0);

  const save = useAction(
    handleSubmit(async (form) => {
      await addProducts(form);
      showToast({ message: t('starter.products.added', { count }) });
      allowLeaving();
      navigation.dispatch(StackActions.popToTop());
    }),
  );

  const rowsByCategory = groupBy(
    products.map((product, index) => ({ product, index })),
    ({ product }) => product.category,
  );
  return (
    <Screen
      footer={
        products.length > 0 && (
          <>
            {formState.errors.rows && (
              <Text variant="caption" color="danger" align="center">
                {t('starter.products.hasErrors')}
              </Text>
            )}
            <Button
              label={count > 0 ? t('starter.products.add', { count }) : t('starter.products.none')}
              disabled={count === 0}
              isLoading={save.isRunning}
              onPress={save.run}
            />
          </>
        )
      }
    >
      <StepHeader
        stepNumber={2}
        title={t('starter.products.title')}
        message={t('starter.products.message')}
      />
      {[...rowsByCategory].map(([category, rows]) => (
        <Section key={category} title={category}>
          <RowGroup>
            {rows.map(({ product, index }) => (
              <StarterRow
                key={index}
                product={product}
                index={index}
                isLast={index === products.length - 1}
                control={control}
                setFocus={setFocus}
                clearErrors={clearErrors}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {products.length === 0 && (
        <EmptyState
          icon="check"
          tone="success"
          title={t('starter.products.emptyTitle')}
          message={t('starter.products.emptyMessage')}
        />
      )}
    </Screen>
  );
}
