import { expect, it } from 'vitest';
import { convertHtmlToSharedText } from './sharedText';

const buildTaskItem = (isChecked, text) =>
  `<li data-checked="${isChecked}"><label><input type="checkbox"><span></span></label><div><p>${text}</p></div></li>`;

it.each([
  ['<h2>Prime</h2><p>ACT <strong>&gt; 480</strong><br>s</p>', 'Prime\nACT > 480\ns'],
  ['<ol start="3"><li><p>Clamp</p></li><li><p>Vent</p></li></ol>After', '3. Clamp\n4. Vent\nAfter'],
  ['<ol><li><p>Lines</p><ul><li>Venous</li></ul></li><li>Gas</li></ol>', '1. Lines\n  • Venous\n2. Gas'],
  [`<ul>${buildTaskItem(true, 'Clamps')}${buildTaskItem(false, 'Badge')}</ul>`, '[x] Clamps\n[ ] Badge'],
  ['<a href="https://amsect.org">Standards</a>', 'Standards (https://amsect.org)'],
  ['<a href="https://amsect.org">https://amsect.org</a>', 'https://amsect.org'],
])('converts %s to %j', (html, expectedText) => {
  expect(convertHtmlToSharedText(html)).toBe(expectedText);
});
