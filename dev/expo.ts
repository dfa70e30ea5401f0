import { spawn } from 'node:child_process';

const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', '--port', process.env.RCT_METRO_PORT ?? '8081'],
  {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // One bundle, so that no screen waits for the bundler on its first visit and all of them open offline.
      EXPO_NO_METRO_LAZY: '1',
      // Without a terminal there is nobody to use the debugger window that Expo would download.
      ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...process.env,
      EXPO_PUBLIC_API_PORT: process.env.PORT ?? '4000',
    },
  },
);
expo.on('exit', (code) => process.exit(code));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
