import { Icon } from '@/components/atoms/Icon';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useLegalPages } from '@/hooks/account/useLegalPages';
import { useTranslation } from '@/i18n/useTranslation';

const PAGE_ICONS = {
  privacyNotice: 'shield-lock-outline',
  terms: 'file-document-outline',
} as const;

export function LegalSection() {
  const { t } = useTranslation();
  const pages = useLegalPages();
  return (
    <Section title={t('account.legal.section')}>
      <RowGroup>
        {pages.map(({ name, label, open }) => (
          <ListRow
            key={name}
            title={label}
            leading={<IconTile icon={PAGE_ICONS[name]} tone="neutral" size={36} />}
            trailing={<Icon name="open-in-new" size={18} color="secondary" />}
            onPress={open}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
