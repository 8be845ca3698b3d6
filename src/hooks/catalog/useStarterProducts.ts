import {
  buildStarterChanges,
  createCategoryResolver,
  getNameKey,
  listStarterProducts,
  type StarterForm,
  type Trade,
} from '@marchante/domain';
import { useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { submitProductChanges } from '@/store/catalog/submitProductChanges';

import { useWorkspace } from '../appContext';

/** The usual products of `trades` that the catalog lacks. `addProducts` takes the form's row for each of them. */
export function useStarterProducts(trades: readonly Trade[]) {
  const { t, language } = useTranslation();
  const workspace = useWorkspace();
  const getSavedProducts = () => workspace.documents.getDocuments('products');
  const getSavedNames = () =>
    new Set(getSavedProducts().map(({ name, variant }) => getNameKey(variant?.groupName ?? name)));

  const [products] = useState(() => {
    const savedNames = getSavedNames();
    return listStarterProducts(trades, language === 'en' ? 'en' : 'es').filter(
      ({ name }) => !savedNames.has(getNameKey(name)),
    );
  });

  function addProducts({ rows }: StarterForm): Promise<void> {
    // A retry after a failed batch must not repeat the products of the earlier batches.
    const savedNames = getSavedNames();
    const resolveCategory = createCategoryResolver(getSavedProducts());
    const changes = products.flatMap((product, index) => {
      const priceCents = rows[index]?.price;
      if (!priceCents || savedNames.has(getNameKey(product.name))) return [];
      return buildStarterChanges(
        { ...product, category: resolveCategory(product.category) },
        { priceCents, unitLabel: t(`starter.units.${product.unit}`) },
        workspace.services.device.createId,
      );
    });
    return submitProductChanges(workspace, changes);
  }

  return { products, addProducts };
}
