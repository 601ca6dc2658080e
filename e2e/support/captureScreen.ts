import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { REPOSITORY_DIRECTORY } from '@primed/dev/environment';
import { expect } from './fixtures';

// Browsers have no system font size, so TEXT_SCALE=1.3 approximates a larger one.
const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);
const OUTPUT_DIRECTORY = join(
  REPOSITORY_DIRECTORY,
  TEXT_SCALE === 1 ? 'output/screenshots' : 'output/screenshots-large-text',
);

// A spinner never settles, so the wait for two equal frames is bounded.
const MAX_FRAME_COUNT = 8;

/** Writes `<name>.<width>.<scheme>.png` in light and dark, and fails on a serious accessibility violation. */
export async function captureScreen(page, name) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    if (TEXT_SCALE !== 1) await page.evaluate(scaleText, TEXT_SCALE);
    const fileName = `${name}.${page.viewportSize().width}.${colorScheme}.png`;
    await writeFile(join(OUTPUT_DIRECTORY, fileName), await captureSettledFrame(page));
    expect.soft(await listSeriousViolations(page), fileName).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Runs in the page. Multiplies each font size and line height that it has not yet scaled. */
function scaleText(scale) {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const { style } of [...rules, ...document.querySelectorAll('[style]')]) {
    for (const property of ['font-size', 'line-height']) {
      const value = style?.getPropertyValue(property);
      if (value?.endsWith('px')) style.setProperty(property, `calc(${value} * ${scale})`);
    }
  }
}

async function captureSettledFrame(page) {
  let frame = await page.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const previousFrame = frame;
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

async function listSeriousViolations(page) {
  // On a phone nothing inside an aria-hidden view takes focus, but expo-checkbox's web build keeps its input focusable.
  await page
    .locator('[aria-hidden=true] input[type=checkbox]')
    .evaluateAll((inputs) => inputs.forEach((input) => (input.inert = true)));
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // This rule is about scrolling with a hardware keyboard in a browser. A phone scrolls by touch.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}
