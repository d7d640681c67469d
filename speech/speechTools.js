import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

async function runTool(command, commandArguments) {
  try {
    return (await execFileAsync(command, commandArguments)).stdout;
  } catch (error) {
    throw new Error(
      `${command} failed with code ${error.code}. The speech test requires the Debian packages ` +
        'flite, pocketsphinx and pocketsphinx-en-us.',
      { cause: error },
    );
  }
}

async function runWithTemporaryWavPath(callback) {
  const directory = await mkdtemp(join(tmpdir(), 'wardbrief-speech-'));
  try {
    return await callback(join(directory, 'audio.wav'));
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Resolves with a 16 kHz mono WAV file of `text`. */
export function synthesizeSpeech(text) {
  return runWithTemporaryWavPath(async (wavPath) => {
    await runTool('flite', ['-voice', 'rms', '-t', text, '-o', wavPath]);
    return readFile(wavPath);
  });
}

/** Resolves with the text of `wav`, which must be 16 kHz mono. */
export function recognizeSpeech(wav) {
  return runWithTemporaryWavPath(async (wavPath) => {
    await writeFile(wavPath, wav);
    return runTool('pocketsphinx_continuous', ['-infile', wavPath, '-logfn', '/dev/null']);
  });
}
