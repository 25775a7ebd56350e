import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from '../expoEnvironment.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new Error('No network interface has an IPv4 address. Set HOST to the address of the API');
  }
  return lanInterface.address;
}

const [platform, ...buildArguments] = process.argv.slice(2);
const apiHost = process.env.HOST ?? findLanAddress();
const apiUrl = `http://${apiHost}:${process.env.PORT ?? 3000}`;

console.log(`The API accepts test logins from any device that can reach ${apiUrl}`);

const servers = concurrently(
  [
    { name: 'api', command: 'node dev/server.js', env: { HOST: apiHost } },
    {
      name: 'metro',
      command: 'expo start dev/phone --port 8081',
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

// The build runs outside concurrently, because its device and signing prompts need the terminal.
const build = spawn(
  process.execPath,
  [EXPO_CLI_PATH, `run:${platform}`, '--no-bundler', ...buildArguments],
  { stdio: 'inherit', env: { ...process.env, EXPO_NO_TELEMETRY: '1' } },
);
build.on('exit', exitCode => {
  if (exitCode !== 0) {
    process.exitCode = 1;
    servers.commands.forEach(command => command.kill());
  }
});

await servers.result.catch(() => {
  // concurrently has already printed which command failed.
  process.exitCode = 1;
});
build.kill();
