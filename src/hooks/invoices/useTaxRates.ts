import {
  buildTaxRateAnswers,
  buildTaxRateQuestions,
  createTaxRateLookup,
  groupTaxRateQuestions,
  type TaxRate,
  type TaxRateQuestion,
  type UnlistedTaxRate,
  type UnratedItem,
} from '@marchante/domain';
import { useMemo, useState } from 'react';

import { submitProductChanges } from '@/store/catalog/submitProductChanges';

import { useWorkspace } from '../appContext';
import { usePermission } from '../useAccess';
import { useDocuments } from '../useDocuments';

/** The `items` that still have no rate, and whether this member may choose all of them. */
export function useMissingTaxRates(
  items: readonly UnratedItem[],
  unlistedTaxRates: readonly UnlistedTaxRate[],
) {
  const { documents } = useWorkspace();
  const mayEditCatalog = usePermission('editCatalog');
  // Renders again when a product gets its rate.
  useDocuments('products');
  const findRate = createTaxRateLookup(unlistedTaxRates, documents);
  const missingItems = items.filter((item) => !findRate(item));
  const isListed = ({ productId }: UnratedItem) =>
    productId !== null && documents.getDocument('products', productId) !== undefined;
  return { missingItems, mayChooseRates: mayEditCatalog || !missingItems.some(isListed) };
}

/** The questions about `items`, fixed when the form opens. Each answer starts as its suggestion. */
export function useTaxRatesForm(
  items: readonly UnratedItem[],
  earlierRates: readonly UnlistedTaxRate[],
) {
  const workspace = useWorkspace();
  const [questions] = useState(() =>
    buildTaxRateQuestions(items, workspace.documents.getDocuments('products'), earlierRates),
  );
  const groups = useMemo(() => groupTaxRateQuestions(questions), [questions]);
  const [choices, setChoices] = useState<ReadonlyMap<string, TaxRate>>(new Map());
  const getAnswer = (question: TaxRateQuestion) => choices.get(question.id) ?? question.suggestion;
  const answers = questions.flatMap((question): [TaxRateQuestion, TaxRate][] => {
    const answer = getAnswer(question);
    return answer ? [[question, answer]] : [];
  });

  return {
    groups,
    isDirty: choices.size > 0,
    unansweredCount: questions.length - answers.length,
    /** Null unless all of `selection` have the same answer. */
    getSharedAnswer(selection: readonly TaxRateQuestion[]) {
      const [answer = null, ...otherAnswers] = new Set(selection.map(getAnswer));
      return otherAnswers.length === 0 ? answer : null;
    },
    chooseRate: (selection: readonly TaxRateQuestion[], taxRate: TaxRate) =>
      setChoices(new Map([...choices, ...selection.map(({ id }) => [id, taxRate] as const)])),
    /** Saves the products' rates, and resolves with those that only the invoice keeps. */
    async saveAnswers() {
      const { productChanges, unlistedTaxRates } = buildTaxRateAnswers(answers);
      await submitProductChanges(workspace, productChanges);
      return unlistedTaxRates;
    },
  };
}
