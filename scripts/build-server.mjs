// Bundles the backend into dist/server, so that an installed package runs without TypeScript.
import { createHash } from 'node:crypto';
import { chmodSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));
const outdir = path.join(root, 'dist/server');
const { version } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));

/** Changes whenever publishing the packed catalogue could give other records. */
function edition() {
  const hash = createHash('sha256');
  for (const folder of ['catalog', 'core', 'backend']) {
    const names = readdirSync(path.join(root, folder), { recursive: true, encoding: 'utf8' });
    for (const name of names.filter((each) => path.extname(each)).sort()) {
      hash.update(name).update(readFileSync(path.join(root, folder, name)));
    }
  }
  return hash.digest('hex');
}

const shared = {
  absWorkingDir: root,
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  charset: 'utf8',
  // Several libraries load native code or their own files, so all come from node_modules.
  packages: 'external',
  logLevel: 'warning',
};

rmSync(outdir, { recursive: true, force: true });
await Promise.all([
  build({
    ...shared,
    entryPoints: { 'recipe-guide': 'backend/installed.ts', catalog: 'backend/cli/main.ts' },
    banner: { js: '#!/usr/bin/env node' },
    define: { PACKAGE: JSON.stringify({ version, edition: edition() }) },
  }),
  build({ ...shared, entryPoints: { 'paint-worker': 'backend/media/paint-task.ts' } }),
]);
chmodSync(path.join(outdir, 'recipe-guide.js'), 0o755);
