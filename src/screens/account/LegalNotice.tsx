import { Button } from '@/components/atoms/Button';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { useLegalPages } from '@/hooks/account/useLegalPages';
import { useTranslation } from '@/i18n/useTranslation';

/** Ends a form that creates an account. */
export function LegalNotice() {
  const { t } = useTranslation();
  const pages = useLegalPages();
  return (
    <Column gap="none">
      <Text variant="caption" color="secondary" align="center">
        {t('account.legal.consent')}
      </Text>
      <Row wrap gap="none" justify="center">
        {pages.map(({ name, label, open }) => (
          <Button key={name} variant="plain" label={label} onPress={open} />
        ))}
      </Row>
    </Column>
  );
}
