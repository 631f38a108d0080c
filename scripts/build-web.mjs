import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

import { run } from './shell.mjs';

const OUT = 'dist/web';

run(`npx expo export --platform web --output-dir ${OUT}`, {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
});

const paths = readdirSync(OUT, { recursive: true }).filter(
  (path) => statSync(join(OUT, path)).isFile() && path !== 'metadata.json',
);
const hash = paths.reduce((sum, path) => sum.update(readFileSync(join(OUT, path))), createHash('sha256'));
const files = paths.map((path) => (path === 'index.html' ? '/' : `/${path.split(sep).join('/')}`));
const shell = { version: hash.digest('hex').slice(0, 16), files };
writeFileSync(
  join(OUT, 'sw.js'),
  `const SHELL = ${JSON.stringify(shell)};\n${readFileSync('scripts/service-worker.js', 'utf8')}`,
);
