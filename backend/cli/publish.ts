import { SingleBar } from 'cli-progress';

import { checkCatalog } from '../catalog/check';
import { formatProblem } from '../catalog/problem';
import { checkReference } from '../catalog/reference-check';
import { openDatabase, type Database } from '../db/database';
import { picturePath } from '../media/address';
import { createPainterPool } from '../media/painter-pool';
import { MediaStore } from '../media/store';
import { makePictures, missingPictures } from '../publish/paint-missing';
import { publish } from '../publish/publish';
import type { Settings } from '../settings';

const BAR = {
  format: 'Painting {bar} {value}/{total}, {eta_formatted} left',
  noTTYOutput: true,
  notTTYSchedule: 10_000,
  etaBuffer: 100,
};

async function paintMissing({ queries }: Database, dataDir: string): Promise<void> {
  const painter = createPainterPool();
  const store = new MediaStore(dataDir, queries, painter);
  const missing = await missingPictures(queries, store);
  const failures: string[] = [];
  if (missing.length > 0) {
    console.log('The recipes are live. You may stop the painting: the next publish carries on with it.');
    const bar = new SingleBar(BAR);
    bar.start(missing.length, 0);
    await makePictures(store, missing, painter.threads, (address, failure) => {
      if (failure) failures.push(`${picturePath(address)}: ${failure.message}`);
      bar.increment();
    });
    bar.stop();
  }
  await painter.close();
  if (failures.length > 0) throw new Error(failures.join('\n'));
}

export async function publishCommand(settings: Settings, { paint }: { paint: boolean }): Promise<void> {
  const catalog = checkCatalog(settings.catalogDir);
  const problems = [...checkReference(settings.catalogDir), ...catalog.problems];
  if (problems.length > 0) throw new Error([...problems.map(formatProblem), 'Nothing was published.'].join('\n'));
  if (catalog.entries.length === 0) throw new Error(`There are no recipes to publish in ${settings.catalogDir}.`);

  const database = await openDatabase(settings);
  try {
    const { added, changed, deleted, unchanged, asOf } = await publish(database, catalog.entries);
    console.log(`${added} added, ${changed} changed, ${deleted} deleted, ${unchanged} unchanged, as of ${asOf}.`);
    if (paint) await paintMissing(database, settings.dataDir);
  } finally {
    await database.close();
  }
}
