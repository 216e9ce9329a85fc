/** `npm run dev`: the server's dev entry and Expo. When either exits, the other is stopped. */
import { spawn } from 'node:child_process';

const server = spawn('uv', ['run', '--directory', 'server', 'python', '-m', 'dev'], {
  stdio: ['ignore', 'inherit', 'inherit'],
});

// Expo keeps the terminal, which it needs for its QR code and its keyboard shortcuts.
const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_METRO_LAZY: '1', ...process.env },
  },
);

function stopProcesses(exitCode: number): void {
  process.exitCode ??= exitCode;
  server.kill();
  expo.kill();
}

for (const child of [server, expo]) {
  child.on('exit', (exitCode) => stopProcesses(exitCode ?? 0));
  child.on('error', (error) => {
    console.error(`Cannot start ${child.spawnfile}: ${error.message}`);
    stopProcesses(1);
  });
}
process.on('SIGINT', () => stopProcesses(0));
process.on('SIGTERM', () => stopProcesses(0));
