import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useOpenLayaways } from '@/hooks/layaways/useLayawayList';
import { useTranslation } from '@/i18n/useTranslation';

import { LayawayRow } from './LayawayRow';

/** A customer's open layaways, or nothing. */
export function CustomerLayaways({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const layaways = useOpenLayaways().filter((layaway) => layaway.customerId === customerId);
  if (layaways.length === 0) return null;
  return (
    <Section title={t('common.features.layaways')}>
      <RowGroup>
        {layaways.map((layaway) => (
          <LayawayRow key={layaway.id} layaway={layaway} />
        ))}
      </RowGroup>
    </Section>
  );
}
