import { generateCases } from '@primed/dev/seed/generateCases';
import { extractText } from 'unpdf';
import { openLogbook, selectRadio } from '../support/certificationSteps';
import { expect, test } from '../support/fixtures';
import { setAirplaneMode, tapButton } from '../support/gestures';

// WebKit prints a CSS pixel as 0.8 pt, and Chromium as 0.75 pt.
const WEBKIT_PRINT_SCALE = 0.8 / 0.75;
const LONG_TEXTS = [
  {
    operationName:
      'Redo sternotomy, aortic root and hemiarch replacement with antegrade cerebral perfusion, CABG x2 and MAZE',
  },
  {
    hospital: 'Universitätsklinikum für Herz-, Thorax- und Gefäßchirurgie',
    isPediatric: true,
    isObserved: true,
  },
  { surgeon: 'W'.repeat(120), caseRef: 'M'.repeat(40) },
  { operationName: '<b>AVR</b> & 3/8" line', hospital: '大学病院心臓血管外科'.repeat(4) },
];

test('the report of 300 cases has a table header on every page of cases', async ({
  page,
  backend,
  launchApp,
}, testInfo) => {
  const cases = generateCases(300, 1).map((data, index) => ({ ...data, ...LONG_TEXTS[index % 50] }));
  await openLogbook(
    { page, backend, launchApp },
    { cases, profile: { certificationGoal: { kind: 'abcpRecertification' } } },
  );
  await setAirplaneMode(page, true);

  await tapButton(page, 'Stats');
  await tapButton(page, 'Share a report');
  await page.getByLabel('Credential').fill('CCP');
  await selectRadio(page, 'A4');
  const popup = page.waitForEvent('popup');
  await tapButton(page, 'Share PDF');
  const reportTab = await popup;

  await expect(reportTab.getByText('Test Perfusionist, CCP', { exact: true })).toBeVisible();
  await expect(reportTab.locator('tbody tr')).toHaveCount(300);
  for (const scale of [1, WEBKIT_PRINT_SCALE]) {
    const pdf = await reportTab.pdf({
      scale,
      preferCSSPageSize: true,
      path: testInfo.outputPath(`report-${scale.toFixed(2)}.pdf`),
    });
    const { text: pageTexts, totalPages } = await extractText(new Uint8Array(pdf));
    expect(pageTexts[0]).toContain(`Page 1 of ${totalPages}`);
    expect(pageTexts.slice(1).filter((text) => !text.includes('Surgeon Ref.'))).toEqual([]);
  }
});
