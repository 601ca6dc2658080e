import escapeHtml from 'escape-html';

/** Formats an HTML element that holds `text`. All text enters the report here, so none is parsed as markup. */
export function formatElement(tagName: string, text: string, className?: string): string {
  const attributes = className ? ` class="${className}"` : '';
  return `<${tagName}${attributes}>${escapeHtml(text)}</${tagName}>`;
}
