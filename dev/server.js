import { importCities } from '../server/src/features/cities/importCities.js';
import { runUntilSignal } from '../server/src/runUntilSignal.js';
import { createDevelopmentServer, readDevelopmentConfig } from './createDevelopmentServer.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { TEST_LOGINS } from './testLogins.js';

async function startDevelopmentServer() {
  console.log('Preparing the database. The first start also imports cities and seeds members.');
  const server = await createDevelopmentServer(readDevelopmentConfig(process.env));
  await importCities(server.context.database);
  await seedDatabase(server.context);
  console.log(`API: ${await server.listen()}`);
  console.log('Test logins, offered after "Sign in":');
  for (const { subject, name, description } of TEST_LOGINS) {
    console.log(`  ${`dev:${subject}`.padEnd(14)} ${name.padEnd(8)} ${description.en}`);
  }
  return server;
}

await runUntilSignal(startDevelopmentServer);
