/** Each language is named in itself, so that anyone can find their own. */
export const LANGUAGE_CHOICES = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
] as const;
