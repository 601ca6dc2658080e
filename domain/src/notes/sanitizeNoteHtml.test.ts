import { describe, expect, it } from 'vitest';
import { sanitizeNoteHtml } from './sanitizeNoteHtml';

describe('sanitizeNoteHtml', () => {
  it.each([
    ['10<sup>9</sup>/L', '10⁹/L'],
    ['10<sup><b>-3</b> </sup>5', '10⁻³ 5'],
    ['10<span style="vertical-align: super">9</span>', '10⁹'],
    ['170<sup>0.725</sup>', '170^(0.725)'],
    ['2<sup>nd</sup>', '2nd'],
    ['SvO<sub>2</sub>75', 'SvO₂75'],
    ['t<sub>1/2</sub>', 't_(1/2)'],
    ['<table><tr><td>300</td><td>400</td></tr><tr><td>5</td></tr></table>', '<p>300 | 400</p><p>5</p>'],
    ['<tr><td><p>300</p></td><td></td><td><p>400</p></td></tr>', '<p>300 |  | 400</p>'],
    ['<div>300</div><div>400</div>', '<p>300</p><p>400</p>'],
    ['<span style="display:table-cell">300</span>400', '<p>300</p>400'],
    ['<mn>10</mn><mn>9</mn>', ' 10  9 '],
    ['<pre>300\n400</pre>', '<p>300<br>400</p>'],
  ])('keeps the numbers of %s apart', (html, expectedHtml) => {
    expect(sanitizeNoteHtml(html)).toBe(expectedHtml);
  });

  it.each([
    ['<script>run()</script>a', 'a'],
    ['<style>@import "/remote.css"</style>a', 'a'],
    ['<img src="/remote.png" onerror="run()">a', 'a'],
    ['<iframe src="/remote"></iframe>a', 'a'],
    ['<p onclick="run()" style="background: url(/remote.png)">a</p>', '<p>a</p>'],
    ['<a href="javascript:run()">a</a>', 'a'],
    [`<ol start='1" onclick="run()'></ol>`, '<ol start="1&quot; onclick=&quot;run()"></ol>'],
  ])('removes the script or remote content of %s', (html, expectedHtml) => {
    expect(sanitizeNoteHtml(html).trim()).toBe(expectedHtml);
  });

  it.each([
    '<h2>ACT &lt;480</h2><p><strong>4</strong>80 <em>s</em><br><a href="https://example.test">link</a></p>',
    '<ol start="3"><li><p>a</p></li></ol>',
    '<ul data-type="taskList"><li data-type="taskItem" data-checked="true"><p>a</p></li></ul>',
  ])('leaves %s unchanged', (html) => {
    expect(sanitizeNoteHtml(html)).toBe(html);
  });
});
