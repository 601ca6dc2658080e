import type { PrintAdapter } from '../print';

export const nativePrint: PrintAdapter = {};
