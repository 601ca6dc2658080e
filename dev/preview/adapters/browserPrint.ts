import type { PrintAdapter } from '@primed/app/src/device/print';

export const browserPrint: PrintAdapter = {};
