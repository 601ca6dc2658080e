// The start of a citation marker, or an emphasis delimiter with nothing after it yet.
const PENDING_INLINE_PATTERN = / ?\[[\d,;– -]*$|(?<!\*)\*$|(?<=^|\s)\*+$/;
// A table's header, until its delimiter row has ended.
const PENDING_TABLE_PATTERN = /(?<=^|^[^|\n]*\n|\n[^|\n]*\n)\|[^\n]*(?:\n[|: -]*)?$/;

/** Closes the code fence or bold text that `markdown` ends in. It removes no visible character. */
export function closeOpenMarkup(markdown: string): string {
  const text = markdown.trimEnd();
  const fenceCount = text.match(/^```/gm)?.length ?? 0;
  if (fenceCount % 2 === 1) return `${text}\n\`\`\``;

  const lastLineParts = text.slice(text.lastIndexOf('\n') + 1).split('**');
  const [textBefore = '', textAfter = ''] = lastLineParts.slice(-2);
  const isBoldOpen = lastLineParts.length % 2 === 0 && !/[\w)]$/.test(textBefore) && /^\S/.test(textAfter);
  return isBoldOpen ? `${text}**` : text;
}

/** Prepares text that is still arriving, so that half-received markup does not flash as symbols. */
export function hidePendingMarkup(markdown: string): string {
  return closeOpenMarkup(markdown.replace(PENDING_TABLE_PATTERN, '').replace(PENDING_INLINE_PATTERN, ''));
}
