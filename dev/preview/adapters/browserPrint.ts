import type { PrintAdapter } from '@primed/app/src/device/print';

/** A page cannot render a PDF, so the document opens in a new tab, from which the browser can print one. */
export const browserPrint: PrintAdapter = {
  async sharePdf({ fileName, html }) {
    const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    if (!tab) throw new Error(`The browser blocked the tab for ${fileName}`);
  },
};
