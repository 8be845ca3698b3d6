import { zodResolver } from '@hookform/resolvers/zod';
import {
  buildProductFormChanges,
  buildProductFormValues,
  createProductFormSchema,
  getBaseUnitCost,
  sortVariants,
  type CodeOwners,
  type ProductForm,
  type ProductFormContext,
  type ProductFormValues,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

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
  const groupId = product?.variant?.groupId;
  const variants = groupId
    ? workspace.documents
        .getDocuments('products')
        .filter(({ variant }) => variant?.groupId === groupId)
    : [];
  return { edited: product && addCost(product), variants: sortVariants(variants).map(addCost) };
}

function useCodeOwners({ edited, variants }: ProductFormContext): CodeOwners {
  const findByBarcode = useBarcodeLookup();
  const findByScaleCode = useScaleCodeLookup();
  return useMemo(() => {
    const ownIds = [edited, ...variants].map((saved) => saved?.product.id);
    const getOtherName = (owner: Product | undefined) =>
      ownIds.includes(owner?.id) ? undefined : owner?.name;
    return {
      findBarcodeOwner: (text) => getOtherName(findByBarcode(text)?.product),
      findScaleCodeOwner: (scaleCode) => getOtherName(findByScaleCode(scaleCode)),
    };
  }, [edited, variants, findByBarcode, findByScaleCode]);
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
  const resolver = useMemo(() => zodResolver(createProductFormSchema(codeOwners)), [codeOwners]);
  const form = useForm({ mode: 'onTouched', resolver, defaultValues });

  const editor: ProductEditor = { form, context, codeOwners };
  return {
    editor,
    saveProduct: (values: ProductForm) =>
      submitProductChanges(workspace, buildProductFormChanges(values, context, createId)),
  };
}
