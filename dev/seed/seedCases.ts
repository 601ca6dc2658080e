import type { SeedAccount } from './seedAccount';

export async function seedCases(_account: SeedAccount): Promise<void> {}
