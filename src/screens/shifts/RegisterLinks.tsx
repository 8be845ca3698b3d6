import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useWorkspace } from '@/hooks/appContext';
import { useTranslation } from '@/i18n/useTranslation';

const LINKS = [
  {
    route: 'SalesHistory',
    title: 'navigation.routes.SalesHistory',
    icon: 'receipt-text-outline',
    permission: 'sell',
  },
  {
    route: 'DaySummary',
    title: 'shifts.day.title',
    icon: 'calendar-today-outline',
    permission: 'viewAllShifts',
  },
  { route: 'ShiftHistory', title: 'shifts.history.title', icon: 'history', permission: 'sell' },
  {
    route: 'Reports',
    title: 'navigation.routes.Reports',
    icon: 'chart-bar',
    permission: 'viewProfit',
  },
] as const;

export function RegisterLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useWorkspace().member;
  return (
    <RowGroup>
      {LINKS.filter(({ permission }) => permissions.includes(permission)).map(
        ({ route, title, icon }) => (
          <ListRow
            key={route}
            hasChevron
            title={t(title)}
            leading={<IconTile icon={icon} size={36} />}
            onPress={() => navigation.navigate(route)}
          />
        ),
      )}
    </RowGroup>
  );
}
