import { useTranslation } from '@/i18n/useTranslation';

import { useServices } from '../appContext';
import { useAction } from '../useAction';

const PAGE_NAMES = ['privacyNotice', 'terms'] as const;

/** The operator's privacy notice and terms. */
export function useLegalPages() {
  const { t } = useTranslation();
  const { legalUrls, sharing } = useServices();
  const openUrl = useAction(sharing.openUrl).run;
  return PAGE_NAMES.map((name) => ({
    name,
    label: t(`account.legal.${name}`),
    open: () => openUrl(legalUrls[name]),
  }));
}
