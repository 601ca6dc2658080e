import { describe, expect, it } from 'vitest';
import { insertLink, toggleInlineFormat } from './inlineFormats';
import { adjustLineBreak } from './lineBreaks';
import { toggleLineFormat } from './lineFormats';

/** In `markedText`, "|" is the caret and "«»" encloses a selection. */
function parseState(markedText) {
  const text = markedText.replace('|', '«»');
  return {
    text: text.replace(/[«»]/g, ''),
    selection: { start: text.indexOf('«'), end: text.indexOf('»') - 1 },
  };
}

function formatState({ text, selection: { start, end } }) {
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`.replace('«»', '|');
}

describe('toggleInlineFormat', () => {
  it.each([
    ['wraps the selection', 'Keep «the ACT» high', 'Keep **«the ACT»** high'],
    ['leaves selected spaces outside', 'Keep« the ACT »high', 'Keep **«the ACT»** high'],
    ['wraps the whole number at the caret', 'Flow 2|.4 L', 'Flow **2|.4** L'],
    ['wraps a word with a subscript', 'Keep S|vO₂ high', 'Keep **S|vO₂** high'],
    ['wraps each list item after its marker', '«- Clamp\n- Vent»', '- **«Clamp**\n- **Vent»**'],
    ['merges the spans inside the selection', '«Stop **the** pump»', '**«Stop the pump»**'],
    ['opens an empty span between words', 'Keep |', 'Keep **|**'],
    ['removes an empty span', 'Keep **|**', 'Keep |'],
    ['leaves the span at the end of its text', '**Stop |**', '**Stop** |'],
    ['unwraps the selected span', 'Keep **«the ACT»** high', 'Keep «the ACT» high'],
    ['wraps a word between two spans', '**A** o|r **B**', '**A** **o|r** **B**'],
  ])('%s', (_behavior, before, expected) => {
    expect(formatState(toggleInlineFormat(parseState(before), 'bold'))).toBe(expected);
  });

  it('nests italic inside bold', () => {
    expect(formatState(toggleInlineFormat(parseState('**«Stop»**'), 'italic'))).toBe('**_«Stop»_**');
  });
});

describe('toggleLineFormat', () => {
  it.each([
    ['heading', '|', '## |'],
    ['heading', 'Intro\nOn by|pass', 'Intro\n## On bypass|'],
    ['heading', '## On by|pass', 'On bypass|'],
    ['bulletList', '1. Cla|mp', '- Clamp|'],
    ['bulletList', '-20 mm|Hg', '- -20 mmHg|'],
    ['bulletList', '«Clamp\n»Vent', '- Clamp|\nVent'],
    ['orderedList', '2.4 L/m|in', '1. 2.4 L/min|'],
    ['orderedList', '«Clamp\n\nVent»', '«1. Clamp\n\n2. Vent»'],
    ['orderedList', '3. Clamp\nVe|nt', '3. Clamp\n4. Vent|'],
  ])('toggles %s in %j', (format, before, expected) => {
    expect(formatState(toggleLineFormat(parseState(before), format))).toBe(expected);
  });
});

describe('adjustLineBreak', () => {
  it.each([
    ['- Clamp|', '- Clamp\n- |'],
    ['9. Clamp|\n\nLater', '9. Clamp\n10. |\n\nLater'],
    ['- **_Stop|_**', '- **_Stop_**\n- |'],
    ['**Stop|**', '**Stop**\n|'],
    ['- Clamp\n- |', '- Clamp\n\n|'],
  ])('handles a line break typed in %j', (before, expected) => {
    expect(formatState(adjustLineBreak(parseState(before), before.replace('|', '\n')))).toBe(expected);
  });

  it('continues the list when the selection event arrives before the text', () => {
    const previous = { text: '- Clamp', selection: { start: 8, end: 8 } };

    expect(formatState(adjustLineBreak(previous, '- Clamp\n'))).toBe('- Clamp\n- |');
  });

  it.each([
    ['Clamp|', 'Clamp\n'],
    ['- Clamp|', '- Clamps'],
    ['- Clamp|', '- Clamp\nPasted'],
  ])('ignores the edit from %j to %j', (before, text) => {
    expect(adjustLineBreak(parseState(before), text)).toBeNull();
  });
});

describe('insertLink', () => {
  it.each([
    ['See «the manual»', 'example.test/a b', 'See [the manual](https://example.test/a%20b)|'],
    ['See |', 'http://example.test', 'See [http://example.test](http://example.test)|'],
  ])('links %j to %s', (before, address, expected) => {
    expect(formatState(insertLink(parseState(before), address))).toBe(expected);
  });
});
