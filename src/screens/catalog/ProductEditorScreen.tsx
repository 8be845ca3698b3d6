import {
  formatVariantName,
  type ProductForm as ParsedForm,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useProductActions } from '@/hooks/catalog/useProductActions';
import { useProductForm } from '@/hooks/catalog/useProductForm';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { ArchivedProduct } from './ArchivedProduct';
import { IdentitySection } from './editor/IdentitySection';
import { OptionsSection } from './editor/OptionsSection';
import { PresentationsSection } from './editor/PresentationsSection';
import { PriceSection } from './editor/PriceSection';
import { SelectedVariantRow } from './editor/SelectedVariantRow';
import { StockSection } from './editor/StockSection';
import { useIsBillPayment } from './editor/useIsBillPayment';
import { VariantsSection } from './editor/VariantsSection';
import { formatShortList } from './editor/variantText';

type Product = StoreDocument<'products'>;

export function ProductEditorScreen() {
  const { t } = useTranslation();
  const { productId, showsVariant, barcode } = useScreenParams<'ProductEditor'>() ?? {};
  const product = useDocument('products', productId);
  // Costs load after the first screen, and the form reads the cost once.
  const isCacheLoaded = useSyncStatus((status) => status.isCacheLoaded);
  const [wasArchived] = useState(product?.isArchived);

  if (product && wasArchived) return <ArchivedProduct product={product} />;
  if (!productId || (product && isCacheLoaded))
    return (
      <ProductForm
        key={productId}
        product={product}
        showsVariant={showsVariant}
        barcode={barcode}
      />
    );
  return (
    <Screen title={t('catalog.editor.editTitle')}>
      {isCacheLoaded ? (
        <EmptyState icon="tag-off-outline" title={t('errors.not_found')} />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}

interface ProductFormProps {
  product?: Product;
  showsVariant?: boolean;
  barcode?: string;
}

function ProductForm({ product, showsVariant, barcode }: ProductFormProps) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { showToast, askConfirmation } = useFeedback();
  const { formatStock } = useFormat();
  const { archiveProducts, restoreProducts } = useProductActions();
  const { editor, listDroppedStock, saveProduct } = useProductForm(product, barcode);
  const { control, formState, handleSubmit } = editor.form;
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const hasVariants = useWatch({ control, name: 'hasVariants' });
  const isBillPayment = useIsBillPayment(editor);
  const hasErrors = formState.isSubmitted && Object.keys(formState.errors).length > 0;

  function leaveEditor(): void {
    allowLeaving();
    closeScreen();
  }

  async function confirmDroppedStock(values: ParsedForm): Promise<boolean> {
    const dropped = listDroppedStock(values);
    if (dropped.length === 0) return true;
    const stockMilli = dropped.reduce((sum, entry) => sum + entry.stockMilli, 0);
    const names = dropped.flatMap(({ product: { variant } }) =>
      variant ? formatVariantName('', variant) : [],
    );
    return askConfirmation({
      title: t('catalog.variants.archiveTitle', { count: dropped.length }),
      message: t('catalog.variants.archiveMessage', {
        names: formatShortList(t, names),
        stock: formatStock(stockMilli, values.baseUnit),
      }),
      confirmLabel: t('catalog.variants.archiveConfirm'),
      isDestructive: true,
    });
  }

  const save = useAction(() =>
    handleSubmit(async (values) => {
      if (!(await confirmDroppedStock(values))) return;
      await saveProduct(values);
      showToast({ message: t('catalog.editor.saved', { name: values.name }) });
      leaveEditor();
    })(),
  );

  const restore = useAction(restoreProducts);
  const archive = useAction(async (editedProduct: Product) => {
    const variants = editor.context.variants.map((saved) => saved.product);
    const products = hasVariants
      ? variants.filter(({ isArchived }) => !isArchived)
      : [editedProduct];
    await archiveProducts(products);
    showToast({
      message: t('catalog.editor.archived', {
        name: editedProduct.variant?.groupName ?? editedProduct.name,
      }),
      action: { label: t('common.undo'), onPress: () => void restore.run(products) },
    });
    leaveEditor();
  });

  return (
    <Screen
      title={t(product ? 'catalog.editor.editTitle' : 'catalog.editor.newTitle')}
      footer={
        <>
          {hasErrors && (
            <Text variant="caption" color="danger" align="center">
              {t('catalog.editor.hasErrors')}
            </Text>
          )}
          <Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />
        </>
      }
    >
      <Column gap="xl">
        {product?.variant && showsVariant && (
          <SelectedVariantRow editor={editor} product={product} />
        )}
        {product?.variant && <Notice message={t('catalog.variants.editingModel')} />}
        <IdentitySection editor={editor} />
        <PriceSection editor={editor} />
        {!hasVariants && !isBillPayment && <PresentationsSection editor={editor} />}
        {!isBillPayment && <StockSection editor={editor} />}
        {!isBillPayment && <VariantsSection editor={editor} />}
        <OptionsSection editor={editor} />
        {product && (
          <Button
            variant="danger"
            icon="archive-outline"
            label={t(hasVariants ? 'catalog.editor.archiveModel' : 'catalog.editor.archive')}
            isLoading={archive.isRunning}
            onPress={() => void archive.run(product)}
          />
        )}
      </Column>
    </Screen>
  );
}
