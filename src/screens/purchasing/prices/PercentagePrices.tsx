import {
  createCategoryMatcher,
  findSuppliedProductIds,
  getCategories,
  percentageTextSchema,
  proposePercentagePrices,
  sortByName,
} from '@marchante/domain';
import { useMemo, useState } from 'react';

import { Row } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Field } from '@/components/molecules/Field';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { TextField } from '@/components/molecules/TextField';
import { SelectField } from '@/components/organisms/SelectField';
import { useWorkspace } from '@/hooks/appContext';
import { useTranslation } from '@/i18n/useTranslation';

import { PriceReview } from './PriceReview';

interface Scope {
  key: string;
  type: 'supplier' | 'category';
  /** The supplier's id or the category. */
  id: string;
  label: string;
}

const DIRECTIONS = ['increase', 'decrease'] as const;

/** Changes the prices of a supplier or a category by a percentage. */
export function PercentagePrices({ supplierId }: { supplierId: string | undefined }) {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  // The prices are read once, so that saving again after a failure does not compound the percentage.
  const [products] = useState(() => documents.getDocuments('products'));
  const scopes = useMemo(() => {
    const suppliers = documents
      .getDocuments('suppliers')
      .filter((supplier) => !supplier.isArchived || supplier.id === supplierId);
    const buildScope = (type: Scope['type'], id: string, label: string): Scope => ({
      key: `${type}/${id}`,
      type,
      id,
      label,
    });
    return [
      ...sortByName(suppliers).map(({ id, name }) => buildScope('supplier', id, name)),
      ...getCategories(products).map((category) => buildScope('category', category, category)),
    ];
  }, [documents, products, supplierId]);
  const [scopeKey, setScopeKey] = useState(scopes.find(({ id }) => id === supplierId)?.key);
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('increase');
  const [text, setText] = useState('');
  const scope = scopes.find(({ key }) => key === scopeKey);
  const basisPoints = percentageTextSchema.safeParse(text).data;

  const scopeProducts = useMemo(() => {
    if (!scope) return [];
    if (scope.type === 'category')
      return sortByName(products.filter(createCategoryMatcher(scope.id)));
    const orders = documents.getDocuments('purchaseOrders');
    const suppliedIds = findSuppliedProductIds({ products, orders }, (id) => id === scope.id);
    return sortByName(products.filter(({ id }) => suppliedIds.has(id)));
  }, [scope, products, documents]);

  const proposals = useMemo(() => {
    if (!basisPoints) return [];
    const signedPoints = direction === 'increase' ? basisPoints : -basisPoints;
    return proposePercentagePrices(scopeProducts, signedPoints, documents);
  }, [scopeProducts, basisPoints, direction, documents]);

  function getEmptyStateName() {
    if (scopes.length === 0) return 'noScopes';
    return scope && (basisPoints || scopeProducts.length === 0) ? scope.type : 'start';
  }

  return (
    <PriceReview
      isRequested
      title={t('prices.percentage.title')}
      proposals={proposals}
      empty={
        <EmptyState
          icon="percent-outline"
          title={t(`prices.percentage.empty.${getEmptyStateName()}.title`)}
          message={t(`prices.percentage.empty.${getEmptyStateName()}.message`)}
        />
      }
    >
      <SelectField
        label={t('prices.percentage.scope')}
        value={scopeKey}
        onChange={setScopeKey}
        choices={scopes.map(({ key, type, label }) => ({
          value: key,
          label,
          description: t(`prices.percentage.scopes.${type}`),
        }))}
      />
      <Row align="flex-start" gap="md">
        <TextField
          fill
          label={t('customers.priceLists.percentage')}
          value={text}
          onChangeText={setText}
          error={
            Number(text) !== 0 && !basisPoints ? t('errors.invalid_list_percentage') : undefined
          }
          suffix="%"
          inputMode="decimal"
        />
        <Field fill label={t('prices.percentage.direction')}>
          <SegmentedControl
            value={direction}
            onChange={setDirection}
            choices={DIRECTIONS.map((value) => ({ value, label: t(`prices.percentage.${value}`) }))}
          />
        </Field>
      </Row>
    </PriceReview>
  );
}
