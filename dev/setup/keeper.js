// Runs a service for the process that started this one, and stops it in good order once that process
// closes our input. The system closes it too, however the process ends, so `kill -9` loses nothing.
import { execa } from 'execa';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { STOP_LIMIT_MS, STOPPING_DIR } from './service.js';

const { command, saveCommand, scratchDir } = JSON.parse(process.argv[2]);
const marker = path.join(STOPPING_DIR, `${process.pid}`);

const start = ([file, ...args], options) =>
  execa(file, args, { cwd: scratchDir, stdin: 'ignore', reject: false, ...options });

// In a process group of its own, so that whatever it leaves behind can be ended with it.
const service = start(command, {
  detached: true,
  all: true,
  buffer: false,
  forceKillAfterDelay: STOP_LIMIT_MS,
});

// Its output is read even with nobody to pass it to, or it would die of a broken pipe while saving.
service.all.on('data', (text) => process.stdout.write(text));
process.stdout.on('error', () => {});

service.once('exit', () => {
  try {
    process.kill(-service.pid, 'SIGKILL');
  } catch {
    // It left nothing behind.
  }
});

let isStopping = false;

async function stop() {
  if (isStopping) return;
  isStopping = true;
  mkdirSync(STOPPING_DIR, { recursive: true });
  writeFileSync(marker, '');
  if (process.platform !== 'win32') return service.kill();

  // Windows has no signal that asks a program to stop, so there its whole tree is ended.
  if (saveCommand) await start(saveCommand);
  await start(['taskkill', '/pid', `${service.pid}`, '/t', '/f']);
}

process.stdin.on('close', stop).resume();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);

const { failed } = await service;
rmSync(marker, { force: true });
if (scratchDir) rmSync(scratchDir, { recursive: true, force: true, maxRetries: 3 });
process.stdout.write('', () => process.exit(failed && !isStopping ? 1 : 0));
