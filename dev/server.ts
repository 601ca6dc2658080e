import { join } from 'node:path';
import cors from '@fastify/cors';
import { systemClock } from '@primed/server/clock';
import { readSettings } from '@primed/server/configuration';
import { createServer } from '@primed/server/createServer';
import { openDatabase } from '@primed/server/database/openDatabase';
import type { Dependencies } from '@primed/server/dependencies';
import { createDiskMediaStorage } from '@primed/server/media/mediaStorage';
import { exitOnStartupError, runServer } from '@primed/server/runServer';
import { consoleMailer } from './consoleMailer';
import { createDevelopmentDatabase } from './databases';
import { DATABASE_URL, PREVIEW_URL, REPOSITORY_DIRECTORY } from './environment';
import { seedDatabase } from './seed/seedDatabase';
import { selectAssistantClient } from './selectAssistantClient';
import { TEST_LOGINS, TEST_VERIFICATION_CODE } from './testLogins';

async function main(): Promise<void> {
  await createDevelopmentDatabase();
  const dependencies: Dependencies = {
    database: await openDatabase(DATABASE_URL),
    assistantClient: selectAssistantClient(process.env),
    mediaStorage: await createDiskMediaStorage(
      process.env.MEDIA_DIRECTORY || join(REPOSITORY_DIRECTORY, 'output/media'),
    ),
    mailer: consoleMailer,
    clock: systemClock,
    settings: readSettings(process.env),
    extraRedirectUris: [`${PREVIEW_URL}/auth`],
    generateVerificationCode: () => TEST_VERIFICATION_CODE,
  };
  const server = await createServer(dependencies);
  await server.register(cors, { origin: PREVIEW_URL, methods: '*', maxAge: 3600 });
  await seedDatabase(server, dependencies);
  await runServer(server, dependencies.settings);

  console.log(`API: ${server.listeningOrigin}`);
  console.log(`Test logins (the code is always ${TEST_VERIFICATION_CODE}):`);
  for (const { email, description } of Object.values(TEST_LOGINS)) console.log(`  ${email}: ${description}`);
}

main().catch(exitOnStartupError);
