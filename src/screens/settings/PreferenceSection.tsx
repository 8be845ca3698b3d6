import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { Field } from '@/components/molecules/Field';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { usePreferences } from '@/hooks/appContext';
import { useNotificationSwitch } from '@/hooks/notifications/useNotifications';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

import { LANGUAGE_CHOICES } from './languageChoices';
import { NotificationPermissionNotice } from '../notifications/NotificationPermissionNotice';

const THEME_NAMES = ['light', 'dark', 'system'] as const;

export function PreferenceSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = usePermission('manageStore');
  const preferences = usePreferences((state) => state);
  const update = useAction(preferences.updatePreferences).run;
  const notificationSwitch = useNotificationSwitch();
  const setNotificationsOn = useAction(notificationSwitch.setIsOn).run;
  return (
    <Section title={t('settings.sections.phone')}>
      <RowGroup>
        <SwitchRow
          label={t('settings.notifications')}
          description={t(
            isOwner ? 'settings.notificationsHint' : 'settings.staffNotificationsHint',
          )}
          value={notificationSwitch.isOn}
          onChange={setNotificationsOn}
        />
        <SwitchRow
          label={t('checkout.scanBeep')}
          description={t('checkout.scanBeepHint')}
          value={preferences.isScanBeepOn}
          onChange={(isScanBeepOn) => update({ isScanBeepOn })}
        />
        <ListRow
          hasChevron
          title={t('printing.title')}
          subtitle={preferences.printer?.name ?? t('printing.linkHint')}
          leading={<IconTile icon="printer-pos-outline" size={36} />}
          onPress={() => navigation.navigate('PrinterSettings')}
        />
      </RowGroup>
      <NotificationPermissionNotice />
      <Card>
        <Field label={t('settings.theme')}>
          <SegmentedControl
            choices={THEME_NAMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={preferences.theme}
            onChange={(theme) => update({ theme })}
          />
        </Field>
        <Field label={t('settings.language')}>
          <SegmentedControl
            choices={LANGUAGE_CHOICES}
            value={preferences.language}
            onChange={(language) => update({ language })}
          />
        </Field>
      </Card>
    </Section>
  );
}
