import { getCheapestPlan } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useFeature } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

const FREE_LINKS = [
  { route: 'StoreDetails', icon: 'storefront-outline' },
  { route: 'PaymentSettings', icon: 'cash-multiple' },
  { route: 'ReceiptSettings', icon: 'receipt-text-outline' },
  { route: 'ScaleSettings', icon: 'scale' },
  { route: 'StorefrontSettings', icon: 'web' },
] as const;

export function StoreSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invoicing = useFeature('invoicing');
  return (
    <Section title={t('settings.sections.store')}>
      <RowGroup>
        {FREE_LINKS.map(({ route, icon }) => (
          <ListRow
            key={route}
            hasChevron
            title={t(`settings.links.${route}.title`)}
            subtitle={t(`settings.links.${route}.hint`)}
            leading={<IconTile icon={icon} size={36} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <ListRow
          hasChevron
          title={t('settings.links.InvoiceSettings.title')}
          subtitle={t('settings.links.InvoiceSettings.hint')}
          leading={<IconTile icon="file-document-outline" size={36} />}
          trailing={
            !invoicing.isIncluded && (
              <Badge
                icon="lock-outline"
                label={t(`common.plans.${getCheapestPlan('invoicing')}`)}
              />
            )
          }
          onPress={() => invoicing.runOrOpenPlan(() => navigation.navigate('InvoiceSettings'))}
        />
      </RowGroup>
    </Section>
  );
}
