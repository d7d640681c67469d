import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Returns CHROMIUM_PATH if it is set, and otherwise the first Chromium executable on PATH. */
export function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH holds none of ${EXECUTABLE_NAMES.join(', ')}; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}
