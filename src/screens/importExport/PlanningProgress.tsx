import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { useTranslation } from '@/i18n/useTranslation';

/** Replaces the review's button while a changed answer is applied to a long file. */
export function PlanningProgress({ ratio }: { ratio: number }) {
  const { t } = useTranslation();
  const label = t('importExport.import.planning');
  return (
    <Column gap="sm">
      <Text color="secondary" align="center">
        {label}
      </Text>
      <ProgressBar label={label} ratio={ratio} />
    </Column>
  );
}
