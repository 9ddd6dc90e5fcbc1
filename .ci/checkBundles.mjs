// Checks the output of `npm run build`: its size, and that it holds nothing from dev/.

import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BYTE_COUNT = 6_500_000;
const PROJECT_SOURCE_PATTERN = /^\/(app|src|assets)[/?]|^\/(index\.js|app\.json)$/;

function readJson(path) {
  return JSON.parse(readFileSync(`dist/${path}`, 'utf8'));
}

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const paths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...paths].reduce((sum, path) => sum + statSync(`dist/${path}`).size, 0);
  const projectSources = readJson(`${bundle}.map`).sources.filter(
    (source) => source.startsWith('/') && !source.startsWith('/node_modules/'),
  );

  assert.match(bundle, /\.hbc$/, `${platform} bundle ${bundle} is not Hermes bytecode`);
  assert.ok(projectSources.includes('/src/App.js'), `${platform} source map lacks /src/App.js`);
  assert.deepEqual(
    projectSources.filter((source) => !PROJECT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(
    byteCount <= MAX_BYTE_COUNT,
    `${platform} has ${byteCount} bytes; the limit is ${MAX_BYTE_COUNT}`,
  );
  console.log(`${platform}: bundle and assets are ${(byteCount / 1e6).toFixed(2)} MB`);
}
