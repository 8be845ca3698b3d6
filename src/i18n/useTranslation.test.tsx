import { act, renderHook } from '@testing-library/react-native';

import { i18n } from '.';
import { TranslationProvider, useTranslation } from './useTranslation';

const renderTranslation = () => renderHook(useTranslation, { wrapper: TranslationProvider }).result;

afterEach(() => act(() => i18n.changeLanguage('es')));

test('a text that was already shown follows a change of language', async () => {
  const translation = renderTranslation();
  expect(translation.current.t('common.cancel')).toBe('Cancelar');

  await act(() => i18n.changeLanguage('en'));

  expect(translation.current.t('common.cancel')).toBe('Cancel');
});

test('a text with options takes the values of each call', () => {
  const { t } = renderTranslation().current;

  expect(t('common.increase', { name: 'Leche' })).toContain('Leche');
  expect(t('common.increase', { name: 'Pan' })).toContain('Pan');
});
