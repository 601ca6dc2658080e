import type { Dependencies, Server } from '@primed/server/dependencies';
import { TEST_LOGINS } from '../testLogins';
import { createSeedAccount } from './seedAccount';
import { seedCases } from './seedCases';
import { seedChats } from './seedChats';
import { seedNotes } from './seedNotes';
import { seedTeam } from './seedTeam';

/** Creates the test logins and their sample data, unless the database already has a user. */
export async function seedDatabase(server: Server, dependencies: Dependencies): Promise<void> {
  const existingUser = await dependencies.database
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (existingUser) return;

  const admin = await createSeedAccount(server, dependencies, TEST_LOGINS.admin.email);
  const member = await createSeedAccount(server, dependencies, TEST_LOGINS.member.email);
  await createSeedAccount(server, dependencies, TEST_LOGINS.empty.email);
  await admin.sendRequest('PATCH', '/me', {
    displayName: 'Demo Admin',
    credential: 'CCP',
    certificationGoal: { kind: 'abcpRecertification' },
  });
  await member.sendRequest('PATCH', '/me', { displayName: 'Demo Member', credential: 'CCP' });

  await seedCases(admin);
  await seedNotes(admin);
  await seedChats(admin);
  await seedTeam(admin, member);
}
