import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './expoEnvironment.js';

const apiPort = Number(process.env.PORT ?? 3000);
const previewPort = Number(process.env.PREVIEW_PORT ?? 8081);

console.log(`Preview: http://localhost:${previewPort} (each browser tab is one phone)`);

const { result } = concurrently(
  [
    { name: 'api', command: 'node dev/server.js' },
    {
      name: 'preview',
      command: `expo start dev/browser --web --localhost --port ${previewPort}`,
      env: {
        ...EXPO_ENVIRONMENT,
        BROWSER: 'none',
        EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}`,
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

await result.catch(() => {
  // concurrently has already printed which command failed.
  process.exitCode = 1;
});
