// `npm run dev`: runs the backend and Expo until either exits. Arguments go to `expo start`.
import { concurrently } from 'concurrently';

import { readEnvironment } from '../server/config.js';

// Expo reads only dev/.env, because dev/ is its project root.
const environment = readEnvironment();

const { result } = concurrently(
  [
    { command: 'node dev/server.js' },
    {
      // The default target is Expo Go. Passing `--go` here would make Expo reject `--dev-client`.
      command: 'expo start dev {@}',
      env: {
        // Offline mode needs neither an Expo account nor internet access.
        EXPO_OFFLINE: environment.EXPO_OFFLINE ?? '1',
        EXPO_PUBLIC_API_PORT: environment.PORT,
        EXPO_PUBLIC_API_URL: environment.EXPO_PUBLIC_API_URL,
      },
    },
  ],
  {
    // Expo shows its QR code and key menu only when it inherits the terminal.
    raw: true,
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
    additionalArguments: process.argv.slice(2),
  },
);

// The command that failed has already printed its error.
result.catch(() => {
  process.exitCode = 1;
});
