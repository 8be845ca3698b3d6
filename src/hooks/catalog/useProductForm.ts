import { zodResolver } from '@hookform/resolvers/zod';
import {
  buildProductFormChanges,
  buildProductFormValues,
  createCategoryResolver,
  createProductFormSchema,
  getAllBarcodes,
  getBaseUnitCost,
  getFormPhotoIds,
  getStockQuantity,
  isEditedProduct,
  listDroppedVariants,
  type CodeOwners,
  type ProductForm,
  type ProductFormContext,
  type ProductFormValues,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useTranslation } from '@/i18n/useTranslation';
import { readVariants } from '@/store/catalog/readVariants';
import { submitProductChanges } from '@/store/catalog/submitProductChanges';
import type { Workspace } from '@/store/Workspace';

import { useBarcodeLookup } from './useBarcodeLookup';
import { useScaleCodeLookup } from './useScaleCodeLookup';
import { useWorkspace } from '../appContext';

type Product = StoreDocument<'products'>;

export interface ProductEditor {
  form: UseFormReturn<ProductFormValues, unknown, ProductForm>;
  context: ProductFormContext;
  codeOwners: CodeOwners;
}

function readContext(workspace: Workspace, product: Product | undefined): ProductFormContext {
  const addCost = (saved: Product) => ({
    product: saved,
    costCents: getBaseUnitCost(saved, workspace.documents) ?? null,
  });
  const variants = readVariants(workspace, product);
  // Every row of a model opens the same form.
  const edited = variants.find(({ isArchived }) => !isArchived) ?? product;
  return { edited: edited && addCost(edited), variants: variants.map(addCost) };
}

const listSavedBarcodes = ({ edited, variants }: ProductFormContext) =>
  [edited, ...variants].flatMap((saved) => (saved ? getAllBarcodes(saved.product) : []));

function useCodeOwners(context: ProductFormContext): CodeOwners {
  const findByBarcode = useBarcodeLookup();
  const findByScaleCode = useScaleCodeLookup();
  return useMemo(() => {
    const getOtherName = (owner: Product | undefined) =>
      owner && !isEditedProduct(owner, context) ? owner.name : undefined;
    return {
      findBarcodeOwner: (text) => getOtherName(findByBarcode(text)?.product),
      findScaleCodeOwner: (scaleCode) => getOtherName(findByScaleCode(scaleCode)),
    };
  }, [context, findByBarcode, findByScaleCode]);
}

/** The form for `product`, or for a new product that starts with `barcode`. */
export function useProductForm(product: Product | undefined, barcode: string | undefined) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { createId } = workspace.services.device;
  // Saving compares with this snapshot, so it keeps what another phone changes while the editor is open.
  const [context] = useState(() => readContext(workspace, product));
  const [defaultValues] = useState(() =>
    buildProductFormValues(context, {
      presentationId: createId(),
      presentationLabel: t('catalog.kinds.piece'),
      barcode,
    }),
  );
  const codeOwners = useCodeOwners(context);
  const resolver = useMemo(
    () => zodResolver(createProductFormSchema(codeOwners, listSavedBarcodes(context))),
    [codeOwners, context],
  );
  const form = useForm({ mode: 'onTouched', resolver, defaultValues });

  /** The variants with stock that saving `values` would archive. */
  function listDroppedStock(values: ProductForm) {
    return listDroppedVariants(values, context.variants).flatMap((dropped) => {
      const stockMilli = getStockQuantity(dropped.id, workspace.documents);
      return dropped.tracksStock && stockMilli > 0 ? [{ product: dropped, stockMilli }] : [];
    });
  }

  function saveProduct(values: ProductForm): Promise<void> {
    const otherProducts = workspace.documents
      .getDocuments('products')
      .filter((other) => !isEditedProduct(other, context));
    const category =
      values.category === defaultValues.category
        ? values.category
        : createCategoryResolver(otherProducts)(values.category);
    const changes = buildProductFormChanges({ ...values, category }, context, createId);
    const photoIds = {
      previousIds: getFormPhotoIds(defaultValues),
      nextIds: getFormPhotoIds(values),
    };
    return workspace.photos.saveWithProducts(photoIds, () =>
      submitProductChanges(workspace, changes),
    );
  }

  const editor: ProductEditor = { form, context, codeOwners };
  return { editor, listDroppedStock, saveProduct };
}
