import type { SeedAccount } from './seedAccount';

export async function seedTeam(_admin: SeedAccount, _member: SeedAccount): Promise<void> {}
