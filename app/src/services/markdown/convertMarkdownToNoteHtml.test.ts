import { describe, expect, it } from 'vitest';
import { convertMarkdownToNoteHtml } from './convertMarkdownToNoteHtml';

describe('convertMarkdownToNoteHtml', () => {
  it.each([
    ['keeps headings and styles', '## A\n**b** *c*', '<h2>A</h2><p><strong>b</strong> <em>c</em></p>'],
    ['escapes tags', '<img src=a> & <400', '<p>&lt;img src=a&gt; &amp; &lt;400</p>'],
    [
      'escapes an address',
      '[a](https://example.test/"b)',
      '<p><a href="https://example.test/&quot;b">a</a></p>',
    ],
    ['writes an exponent without a tag', '10<sup>9</sup>', '<p>10⁹</p>'],
    ['keeps a single line break', '300\n400', '<p>300<br>400</p>'],
    ['keeps the lines of a code block', '```\n1\n2\n```', '<p><code>1<br>2</code></p>'],
    ['nests lists', '- a\n  - b', '<ul><li><p>a</p><ul><li><p>b</p></li></ul></li></ul>'],
    ['starts a list at its number', '3. a\n4. b', '<ol start="3"><li><p>a</p></li><li><p>b</p></li></ol>'],
    ['writes nonconsecutive numbers as text', '1. a\n5. b', '<p>1. a</p><p>5. b</p>'],
    [
      'converts a task list',
      '- [x] a',
      '<ul data-type="taskList"><li data-type="taskItem" data-checked="true"><p>a</p></li></ul>',
    ],
    [
      'converts a table to labeled rows',
      '| A | B |\n| - | - |\n| 300 | 400 |',
      '<ul><li><p><strong>A</strong>: 300; <strong>B</strong>: 400</p></li></ul>',
    ],
  ])('%s', (_title, markdown, expectedHtml) => {
    expect(convertMarkdownToNoteHtml(markdown)).toBe(expectedHtml);
  });
});
