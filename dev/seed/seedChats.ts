import type { SeedAccount } from './seedAccount';

export async function seedChats(_account: SeedAccount): Promise<void> {}
