/** Returns true if `url` is a web, e-mail or phone link, the only kinds that a note may contain. */
export function isAllowedLinkUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)/i.test(url);
}

/** Converts a typed `address` to an allowed URL. The scheme is lowercased, because Android matches it by case. */
export function normalizeLinkUrl(address: string): string {
  return isAllowedLinkUrl(address)
    ? address.replace(/^\w+/, (scheme) => scheme.toLowerCase())
    : `https://${address}`;
}
