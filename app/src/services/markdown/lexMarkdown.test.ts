import { describe, expect, it } from 'vitest';
import { lexMarkdown, splitMarkdownBlocks } from './lexMarkdown';

const DOCUMENT = `# Title\r\n**Keep ACT <480** [1]
>400 s
- One
  3. Nested

  Continued
- [x] Two

> Quoted
> - item

| A | B |
| - | - |
| 1 | 2 | 3 |

\`\`\`
2*3
\`\`\`
    indented
---
End`;

describe('lexMarkdown', () => {
  it.each([
    ['**a**', { isBold: true }],
    ['*a*', { isItalic: true }],
    ['_a_', { isItalic: true }],
    ['***a***', { isBold: true, isItalic: true }],
    ['~~a~~', { isStrikethrough: true }],
    ['`a`', { isCode: true }],
    ['[a](https://example.test)', { url: 'https://example.test' }],
    ['![a](https://example.test/a.png)', { url: 'https://example.test/a.png' }],
  ])('reads %s as a span with %j', (markdown, style) => {
    expect(lexMarkdown(markdown)).toEqual([{ type: 'paragraph', spans: [{ text: 'a', ...style }] }]);
  });

  it.each([
    '[a](javascript:void(0))',
    '[a](primed://auth)',
    '![a](file:///a.png)',
    '<tel:5550100>',
    'a@example.test',
  ])('makes no link of %s', (markdown) => {
    expect(lexMarkdown(markdown)).toEqual([{ type: 'paragraph', spans: [{ text: markdown }] }]);
  });
});

describe('splitMarkdownBlocks', () => {
  it('returns sources that lex like the whole text, wherever the text ends', () => {
    for (let length = 0; length <= DOCUMENT.length; length++) {
      const markdown = DOCUMENT.slice(0, length).trimEnd();

      expect(splitMarkdownBlocks(markdown).flatMap(lexMarkdown)).toEqual(lexMarkdown(markdown));
    }
  });
});
