import type { SeedAccount } from './seedAccount';

export async function seedNotes(_account: SeedAccount): Promise<void> {}
