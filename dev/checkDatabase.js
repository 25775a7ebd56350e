import { checkDatabaseServer } from './databases.js';

try {
  await checkDatabaseServer();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
