import { EmptyState } from '@/components/molecules/EmptyState';
import { Screen } from '@/components/templates/Screen';
import { useTranslation } from '@/i18n/useTranslation';

import { ListPlaceholder } from './ListPlaceholder';

/** Takes the place of a detail screen whose document is still loading or was deleted. */
export function MissingDocumentScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <ListPlaceholder>
        <EmptyState icon="file-question-outline" title={t('inventory.missingDocument')} />
      </ListPlaceholder>
    </Screen>
  );
}
