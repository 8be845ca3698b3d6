import type { TFunction } from 'i18next';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation as useSubscribedTranslation } from 'react-i18next';

import { i18n } from '.';

interface Translation {
  t: TFunction;
  language: string;
}

const TranslationContext = createContext<Translation | null>(null);

/** Returns a `t` that looks each text without options up once. */
function cacheTexts(t: TFunction): TFunction {
  const translate = t as (key: string, options?: object) => string;
  const texts = new Map<string, string>();
  return ((key: string, options?: object) => {
    if (options) return translate(key, options);
    const text = texts.get(key) ?? translate(key);
    texts.set(key, text);
    return text;
  }) as TFunction;
}

/**
 * Calls react-i18next's hook once for the whole app. That hook subscribes and copies the i18next instance in every
 * component that mounts, which is a noticeable part of opening a screen.
 */
export function TranslationProvider({ children }: { children: ReactNode }) {
  const { t } = useSubscribedTranslation(undefined, { i18n });
  const { language } = i18n;
  const translation = useMemo(() => ({ t: cacheTexts(t), language }), [t, language]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

export function useTranslation(): Translation {
  const translation = use(TranslationContext);
  if (!translation) throw new Error('useTranslation was called outside a TranslationProvider.');
  return translation;
}
