export type PrintAdapter = Record<never, never>;
