import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SRC = join(__dirname, '..');
/** Babel adds these to the files that hold JSX. */
const JSX_RUNTIMES = ['react-native-css-interop', 'react-native-css-interop/jsx-runtime'];

const pinned = new Set<string>();

/** The phone's source files in a folder of src/. */
export function sourceFiles(folder: string) {
  return readdirSync(join(SRC, folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.tsx?$/.test(name) && !/\.(test|web|d)\.tsx?$/.test(name))
    .map((name) => ({ name, path: join(SRC, folder, name) }));
}

function librariesOf(folder: string) {
  return sourceFiles(folder).flatMap(({ name, path }) => [
    ...(name.endsWith('.tsx') ? JSX_RUNTIMES : []),
    ...[...readFileSync(path, 'utf8').matchAll(/^(?:import|export) (?!type )[^;=]*? from '((?!\.|@\/)[^']+)';/gm)].map(
      (match) => match[1]!,
    ),
  ]);
}

/**
 * Loads the app's own modules anew, as a new process would, so that no store or queue outlives a restart. The libraries
 * that `folders` import are loaded once and shared, which is fast and keeps one React and one set of fakes.
 */
export function withFreshModules<Result>(folders: string[], load: () => Result) {
  for (const folder of folders.filter((name) => !pinned.has(name))) {
    for (const library of new Set(librariesOf(folder))) {
      const loaded = require(library);
      jest.doMock(library, () => loaded);
    }
    pinned.add(folder);
  }
  let result!: Result;
  jest.isolateModules(() => {
    result = load();
  });
  return result;
}
