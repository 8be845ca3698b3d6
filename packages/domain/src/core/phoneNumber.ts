/** Returns the 10 digits of a Mexican number typed with any prefix or punctuation, or undefined. */
export function normalizePhoneNumber(text: string): string | undefined {
  return /^(?:521|52|044|045|01)?(\d{10})$/.exec(text.replace(/\D/g, ''))?.[1];
}

/** Formats 10 digits as `55 1234 5678` for the four two-digit area codes, and otherwise as `222 123 4567`. */
export function formatPhoneNumber(phoneNumber: string): string {
  const groups = /^(55|56|33|81)/.test(phoneNumber)
    ? /^(\d{2})(\d{4})(\d{4})$/
    : /^(\d{3})(\d{3})(\d{4})$/;
  return phoneNumber.replace(groups, '$1 $2 $3');
}

/** Builds a WhatsApp link. Without a 10-digit `phoneNumber`, WhatsApp asks for the recipient. */
export function buildWhatsAppUrl(phoneNumber: string | null, text: string): string {
  return `https://wa.me/${phoneNumber ? `52${phoneNumber}` : ''}?text=${encodeURIComponent(text)}`;
}
