import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('../index.js', import.meta.url));
// Blank values override the developer's .env.
const DEFAULT_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
  LLM_BASE_URL: '',
  LLM_MODEL: 'test-model',
  LLM_API_KEY: '',
  STT_BASE_URL: '',
  STT_MODEL: '',
  STT_API_KEY: '',
};

/** Starts the production entry on a free loopback port, and returns its child process. */
export function spawnServer(settings) {
  return spawn(process.execPath, [ENTRY_PATH], { env: { ...DEFAULT_SETTINGS, ...settings } });
}

/** Resolves to the origin that `child` listens on. Rejects if it exits first. */
export function readOrigin(child) {
  child.stderr.pipe(process.stderr);
  return new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`Server exited with code ${exitCode}`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      const [, origin] = /listening at (http:[^"]+)/.exec(line) ?? [];
      if (origin) resolve(origin);
    });
  });
}
