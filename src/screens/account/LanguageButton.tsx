import { Button } from '@/components/atoms/Button';
import { usePreferences } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

import { LANGUAGE_CHOICES } from '../settings/languageChoices';

/** Switches to the other language, for someone who cannot reach Settings yet. */
export function LanguageButton() {
  const { language } = useTranslation();
  const update = useAction(usePreferences((state) => state.updatePreferences));
  const [spanish, english] = LANGUAGE_CHOICES;
  const { value, label } = language === spanish.value ? english : spanish;
  return <Button variant="plain" label={label} onPress={() => update.run({ language: value })} />;
}
