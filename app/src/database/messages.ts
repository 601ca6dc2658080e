import type { Transaction } from './localDatabase';

export async function failInterruptedMessages(_transaction: Transaction): Promise<void> {}
