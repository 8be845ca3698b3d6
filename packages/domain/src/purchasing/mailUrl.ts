/** Builds a mailto link (RFC 6068). `email` has passed `emailSchema`; without one, the mail app asks for it. */
export function buildMailUrl(email: string | null, subject: string, body: string): string {
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  const address = (email ?? '').split('@').map(encodeURIComponent).join('@');
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
