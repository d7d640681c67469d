// Fails if a bundle that `expo export --source-maps` wrote to dist/ holds development code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLES_DIRECTORY = path.join(import.meta.dirname, '../dist/_expo/static/js');
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts|test)\//;
const KNOWN_SOURCE = '/src/App.js';

function readSourcePaths(platform) {
  const directory = path.join(BUNDLES_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName))).sources);
}

for (const platform of ['ios', 'android']) {
  const sourcePaths = readSourcePaths(platform);
  // Without this, a change in the format of the paths would make the next assertion always pass.
  assert(sourcePaths.includes(KNOWN_SOURCE), `The ${platform} source map lacks ${KNOWN_SOURCE}`);

  const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(
    developmentPaths.length === 0,
    `The ${platform} bundle holds development code: ${developmentPaths.join(', ')}`,
  );
  console.log(`${platform}: no development code among ${sourcePaths.length} modules`);
}
