import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ENV, installPackages } from './shell.mjs';

installPackages();

const port = process.env.PORT || '4000';
const api = spawn(process.execPath, ['--import', 'tsx', 'backend/main.ts', '--publish'], {
  env: { ...ENV, PORT: port },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const children = [api];

function stopAll(code) {
  process.exitCode ??= code ?? 0;
  for (const child of children) child.kill();
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopAll(0));
api.on('exit', stopAll);

api.stdout.pipe(process.stdout);
for (let said = ''; !said.includes('The API is at');) said += await once(api.stdout, 'data');

// Expo prints the browser's address and the phone's QR code. `--go` points the code at Expo Go; its S key switches.
const flags = process.argv.length > 2 ? process.argv.slice(2) : ['--go'];
const expo = spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', ...flags], {
  env: { ...ENV, EXPO_PUBLIC_API_PORT: port },
  stdio: 'inherit',
});
children.push(expo);
expo.on('exit', stopAll);
