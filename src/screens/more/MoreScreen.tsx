import { getCheapestPlan, hasFeature, type Feature } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { MENU_SECTIONS, type MenuRoute } from './menuSections';
import { SyncBadge } from '../shared/SyncBadge';
import { ActiveMemberCard } from '../team/ActiveMemberCard';

interface MoreScreenProps {
  /** The routes that the member may open and that are not tabs. */
  routes: Partial<Record<MenuRoute, { feature?: Feature }>>;
}

export function MoreScreen({ routes }: MoreScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan } = useStoreProfile();
  const sections = MENU_SECTIONS.map((section) => ({
    ...section,
    entries: section.entries.filter(({ route }) => routes[route]),
  })).filter((section) => section.entries.length > 0);

  return (
    <Screen title={t('navigation.routes.More')} headerRight={<SyncBadge />}>
      <ActiveMemberCard />
      {sections.map(({ name, tone, entries }) => (
        <Section key={name} title={t(`navigation.sections.${name}`)}>
          <RowGroup>
            {entries.map(({ route, icon, StatusBadge }) => {
              const feature = routes[route]?.feature;
              const isLocked = feature && !hasFeature(plan, feature);
              return (
                <ListRow
                  key={route}
                  hasChevron
                  title={t(`navigation.routes.${route}`)}
                  leading={<IconTile icon={icon} tone={tone} size={36} />}
                  trailing={
                    isLocked ? (
                      <Badge
                        icon="lock-outline"
                        label={t(`common.plans.${getCheapestPlan(feature)}`)}
                      />
                    ) : (
                      StatusBadge && <StatusBadge />
                    )
                  }
                  onPress={() =>
                    isLocked
                      ? navigation.navigate('Plan', { feature })
                      : navigation.navigate(route as never)
                  }
                />
              );
            })}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
