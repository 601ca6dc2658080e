import { createSmtpMailer } from './auth/mailer';
import { createOpenAiCompatibleClient } from './chat/openAiCompatibleClient';
import { systemClock } from './clock';
import { readConfiguration } from './configuration';
import { createServer } from './createServer';
import { openDatabase } from './database/openDatabase';
import { createDiskMediaStorage } from './media/mediaStorage';
import { exitOnStartupError, runServer } from './runServer';

async function main(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const server = await createServer({
    database: await openDatabase(configuration.DATABASE_URL),
    assistantClient: createOpenAiCompatibleClient({
      baseUrl: configuration.ASSISTANT_BASE_URL,
      model: configuration.ASSISTANT_MODEL,
      apiKey: configuration.ASSISTANT_API_KEY,
    }),
    mediaStorage: await createDiskMediaStorage(configuration.MEDIA_DIRECTORY),
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    clock: systemClock,
    settings: configuration,
  });
  await runServer(server, configuration);
}

main().catch(exitOnStartupError);
