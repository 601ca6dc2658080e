import escapeHtml from 'escape-html';
import { Parser } from 'htmlparser2';
import { convertHtmlToText } from './htmlText';
import { isAllowedLinkUrl } from './linkUrl';
import { formatSubscript, formatSuperscript } from './scriptText';

const SUPPORTED_TAG = /^(p|h[1-6]|ul|ol|li|blockquote|strong|b|em|i|u|s|del|strike|code)$/;
const OMITTED_TAG = /^(head|title|meta|link|base|script|style|template|noscript|col|colgroup|wbr)$/;
const UNWRAPPED_TAG = /^(html|body|table|thead|tbody|tfoot|a|span|font|mark|small|abbr|cite|ins|time|var)$/;
const BLOCK_TAG =
  /^(div|section|article|aside|header|footer|main|nav|address|figure|figcaption|caption|dl|dt|dd|details|summary|hr)$/;

// `data-pm-slice` tells the editor how a fragment that was copied from it joins the surrounding text.
const SUPPORTED_ATTRIBUTES = ['start', 'data-type', 'data-checked', 'data-pm-slice'];

const SANITIZED_BLOCK_TAGS = /<\/?(?:p|div|h[1-6]|ul|ol|li|blockquote)\b[^>]*>/g;
const CELL_SEPARATOR = ' | ';

interface ParsedElement {
  tagName: string;
  attributes: Record<string, string>;
  /** The sanitized HTML of the element's children. */
  content: string;
}

/**
 * Reduces stored or pasted `html` to the markup that the note editor supports, without scripts or remote
 * content. The editor would join the text of other elements, turning `10<sup>9</sup>` into 109, so
 * exponents and table cells are rewritten as text.
 */
export function sanitizeNoteHtml(html: string): string {
  const root: ParsedElement = { tagName: 'body', attributes: {}, content: '' };
  const openElements: ParsedElement[] = [];
  function appendContent(content: string): void {
    (openElements.at(-1) ?? root).content += content;
  }
  new Parser({
    onopentag: (tagName, attributes) => openElements.push({ tagName, attributes, content: '' }),
    ontext: (text) => appendContent(escapeHtml(text)),
    onclosetag() {
      const element = openElements.pop();
      if (element) appendContent(sanitizeElement(element));
    },
  }).end(html);
  return root.content;
}

/** Like `sanitizeNoteHtml`, but makes a table a closed slice, so no cell joins the text around the caret. */
export function sanitizePastedHtml(html: string): string {
  const sanitizedHtml = sanitizeNoteHtml(html);
  return /<t[dh][\s>]/i.test(html)
    ? `<div data-pm-slice="0 0 []">${wrapBlock(sanitizedHtml)}</div>`
    : sanitizedHtml;
}

function sanitizeElement(element: ParsedElement): string {
  const { attributes, content } = element;
  const tagName = getEffectiveTagName(element);
  switch (tagName) {
    case 'br':
      return '<br>';
    case 'sup':
      return escapeHtml(formatSuperscript(convertHtmlToText(content))) + getTrailingSpace(content);
    case 'sub':
      return escapeHtml(formatSubscript(convertHtmlToText(content))) + getTrailingSpace(content);
    case 'td':
    case 'th':
      return content.replace(SANITIZED_BLOCK_TAGS, ' ').trim() + CELL_SEPARATOR;
    case 'tr':
      return wrapBlock(content.replace(/ \|\s*$/, ''));
    case 'pre':
      return wrapBlock(content.trim().replaceAll('\n', '<br>'));
  }
  if (tagName === 'a' && isAllowedLinkUrl(attributes.href ?? '')) return serializeElement(element, ['href']);
  if (SUPPORTED_TAG.test(tagName)) return serializeElement(element, SUPPORTED_ATTRIBUTES);
  if (OMITTED_TAG.test(tagName)) return '';
  if (UNWRAPPED_TAG.test(tagName)) return content;
  return BLOCK_TAG.test(tagName) ? wrapBlock(content) : ` ${content} `;
}

/** Word processors and web pages express some elements as an inline style on another. */
function getEffectiveTagName({ tagName, attributes: { style = '' } }: ParsedElement): string {
  if (tagName === 'b' && /font-weight:\s*normal/i.test(style)) return 'span';
  if (!UNWRAPPED_TAG.test(tagName)) return tagName;
  if (/vertical-align:\s*super/i.test(style)) return 'sup';
  if (/vertical-align:\s*sub/i.test(style)) return 'sub';
  if (tagName === 'span' && /display:\s*(inline-)?(block|flex|grid|table)/i.test(style)) return 'div';
  return tagName;
}

function serializeElement({ tagName, attributes, content }: ParsedElement, attributeNames: string[]): string {
  const attributeList = Object.entries(attributes)
    .filter(([name]) => attributeNames.includes(name))
    .map(([name, value]) => ` ${name}="${escapeHtml(value)}"`);
  return `<${tagName}${attributeList.join('')}>${content}</${tagName}>`;
}

function wrapBlock(content: string): string {
  return content.match(SANITIZED_BLOCK_TAGS) ? `<div>${content}</div>` : `<p>${content}</p>`;
}

function getTrailingSpace(content: string): string {
  return /\s$/.test(content) ? ' ' : '';
}
