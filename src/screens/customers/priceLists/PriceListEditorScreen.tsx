import { hasFixedPrice, type StoreDocument } from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { ChipBar } from '@/components/molecules/ChipBar';
import { EmptyState } from '@/components/molecules/EmptyState';
import { NoResults } from '@/components/molecules/NoResults';
import { SearchField } from '@/components/molecules/SearchField';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useProductList } from '@/hooks/catalog/useProductList';
import { useListPrices, usePriceListActions } from '@/hooks/customers/usePriceLists';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { ListPriceRow } from './ListPriceRow';
import { ListPriceSheet } from './ListPriceSheet';
import { PercentageSheet } from './PercentageSheet';
import { PriceListNameSheet } from './PriceListNameSheet';

export function PriceListEditorScreen() {
  const { t } = useTranslation();
  const { priceListId } = useScreenParams<'PriceListEditor'>();
  const priceList = useDocument('priceLists', priceListId);
  if (priceList) return <PriceListEditor priceList={priceList} />;
  return (
    <Screen title={t('customers.editor.priceList')}>
      <EmptyState icon="tag-off-outline" title={t('customers.priceLists.missing')} />
    </Screen>
  );
}

function PriceListEditor({ priceList }: { priceList: StoreDocument<'priceLists'> }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [showsListedOnly, setShowsListedOnly] = useState(false);
  const [openSheet, setOpenSheet] = useState<'details' | 'percentage'>();
  const [editedProduct, setEditedProduct] = useState<StoreDocument<'products'>>();
  const products = useProductList(query, 'all').filter(hasFixedPrice);
  const listPrices = useListPrices(priceList.id);
  const closeSheet = () => setOpenSheet(undefined);

  function renderEmptyState() {
    if (query.trim()) return <NoResults />;
    const state = products.length === 0 ? 'noProducts' : 'noListedProducts';
    return (
      <EmptyState
        icon="tag-outline"
        title={t(`customers.priceLists.${state}`)}
        message={t(`customers.priceLists.${state}Message`)}
      />
    );
  }

  return (
    <Screen
      layout="fill"
      title={priceList.name}
      headerRight={
        <IconButton
          icon="pencil-outline"
          label={t('customers.priceLists.edit')}
          onPress={() => setOpenSheet('details')}
        />
      }
      footer={
        products.length > 0 && (
          <Button
            icon="percent-outline"
            label={t('customers.priceLists.percentageAction')}
            onPress={() => setOpenSheet('percentage')}
          />
        )
      }
    >
      <SearchField placeholder={t('common.searchProduct')} value={query} onChangeText={setQuery} />
      <ChipBar
        value={showsListedOnly}
        onChange={setShowsListedOnly}
        choices={[
          { value: false, label: t('common.all') },
          { value: true, label: t('customers.priceLists.listed') },
        ]}
      />
      <CardList
        items={showsListedOnly ? products.filter(({ id }) => listPrices.has(id)) : products}
        getKey={(product) => product.id}
        extraData={listPrices}
        empty={renderEmptyState()}
        renderRow={(product) => (
          <ListPriceRow
            product={product}
            listPrice={listPrices.get(product.id)}
            onPress={() => setEditedProduct(product)}
          />
        )}
      />
      {editedProduct && (
        <ListPriceSheet
          priceListId={priceList.id}
          product={editedProduct}
          listPrice={listPrices.get(editedProduct.id)}
          onClose={() => setEditedProduct(undefined)}
        />
      )}
      {openSheet === 'percentage' && (
        <PercentageSheet priceListId={priceList.id} listPrices={listPrices} onClose={closeSheet} />
      )}
      {openSheet === 'details' && <DetailsSheet priceList={priceList} onClose={closeSheet} />}
    </Screen>
  );
}

interface DetailsSheetProps {
  priceList: StoreDocument<'priceLists'>;
  onClose(): void;
}

function DetailsSheet({ priceList, onClose }: DetailsSheetProps) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { askConfirmation } = useFeedback();
  const { renamePriceList, deletePriceList } = usePriceListActions();

  const remove = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('customers.priceLists.deleteTitle', { name: priceList.name }),
      message: t('customers.priceLists.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePriceList(priceList.id);
    closeScreen();
  });

  async function saveName(name: string): Promise<void> {
    if (name !== priceList.name) await renamePriceList(priceList.id, name);
    onClose();
  }

  return (
    <PriceListNameSheet
      title={t('customers.priceLists.edit')}
      priceListId={priceList.id}
      name={priceList.name}
      onSave={saveName}
      onClose={onClose}
    >
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('customers.priceLists.delete')}
        isLoading={remove.isRunning}
        onPress={remove.run}
      />
    </PriceListNameSheet>
  );
}
