// Stricter than the URL standard, whose parsers differ between phones and browsers: a host name,
// with no user name before it that could pass one site off as another.
const WEB_LINK = /^https?:\/\/[a-z\d-]+(\.[a-z\d-]+)+(:\d{1,5})?([/?#]\S*)?$/i;

/** The app opens nothing but http and https links. */
export function isWebLink(link: string | null): link is string {
  return link !== null && WEB_LINK.test(link);
}

function tenDigits(phone: string): string | undefined {
  return /^1?(\d{10})$/.exec(phone.replace(/\D/g, ''))?.[1];
}

/** "(703) 555-0142" for a US number however it was written. Anything else is left as it is. */
export function formatPhone(phone: string): string {
  return tenDigits(phone)?.replace(/(\d{3})(\d{3})/, '($1) $2-') ?? phone;
}

/** A link that dials the number, or null if it is not a US number. */
export function phoneLink(phone: string | null): string | null {
  const digits = tenDigits(phone ?? '');
  return digits ? `tel:+1${digits}` : null;
}
