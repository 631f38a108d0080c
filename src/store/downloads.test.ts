import { BLANK_DRAFT } from '@core/own/form';
import { PICTURE } from '@/testing/http-transport';
import type { Fault } from '@/testing/memory-api';
import { disk, files, finished, server, storage } from '@/testing/phone';
import { HUMMUS, MANDI, OWN_VALUES, withAllergen } from '@/testing/samples';
import { killAtEveryWrite, settle, startStore, type Store } from '@/testing/store';

/** Throws if a record points to a file that is missing or cut short. */
async function openHummus({ saved, readDownload }: Store) {
  const download = saved().downloads[HUMMUS.id];
  if (!download) return 'none';
  const { allergens, localImagePath } = await readDownload(download);
  expect(files.get(localImagePath!)).toEqual(PICTURE);
  return allergens.join();
}

let store: Store;
beforeEach(async () => {
  store = await startStore();
});

test('a download holds the recipe and its picture, and counts their bytes', async () => {
  await finished(store.downloadRecipe(HUMMUS));
  store = await startStore();
  const download = store.saved().downloads[HUMMUS.id]!;
  expect(await store.readDownload(download)).toEqual({ ...HUMMUS, localImagePath: download.imageFile });
  expect(download.bytes).toBe(Buffer.byteLength(JSON.stringify(HUMMUS)) + PICTURE.length);
});

test('it still opens after an update has moved the document directory', async () => {
  await finished(store.downloadRecipe(HUMMUS));
  const contents = files.names().map((name) => [name, files.get(name)!] as const);
  files.reset('file:///after-update/Documents/');
  for (const [name, bytes] of contents) files.put(name, bytes);
  expect(await openHummus(await startStore())).toBe('sesame');
});

describe('whole or not at all', () => {
  const expectNothingKept = async () => {
    await expect(finished(store.downloadRecipe(HUMMUS))).rejects.toThrow();
    await settle();
    expect({ memory: store.saved().downloads, rows: storage.saved(), files: files.names() }).toEqual({
      memory: {},
      rows: {},
      files: [],
    });
    expect(store.status().saveFailed).toBe(false);
  };

  test.each<Fault | number>(['unreachable', 'hang', 'cut-off', 'broken-json', 404, 500])(
    'when the picture meets %s',
    async (fault) => {
      server.faultFor = () => fault;
      await expectNothingKept();
    },
  );

  test('when the disk is full', async () => {
    disk.full = true;
    await expectNothingKept();
  });

  test('when only the record cannot be written', async () => {
    storage.failsToWrite = () => true;
    await expectNothingKept();
  });

  test('after a kill at any write', async () => {
    const found = await killAtEveryWrite((killed) => killed.downloadRecipe(HUMMUS), openHummus);
    expect(found).toEqual(['none', 'none', 'none', 'sesame']);
  });

  test('after a kill at any write of a correction', async () => {
    await finished(store.downloadRecipe(HUMMUS));
    const found = await killAtEveryWrite((killed) => killed.downloadRecipe(withAllergen(HUMMUS, 'soy')), openHummus);
    expect([...new Set(found)]).toEqual(['sesame', 'sesame,soy']);
  });

  test('after a kill at any write of a deletion', async () => {
    await finished(store.downloadRecipe(HUMMUS));
    const found = await killAtEveryWrite((killed) => killed.deleteAllDownloads(), openHummus);
    expect([...new Set(found)]).toEqual(['sesame', 'none']);
  });

  test('a correction that cannot be recorded leaves the earlier download', async () => {
    await finished(store.downloadRecipe(HUMMUS));
    storage.failsToWrite = () => true;
    await expect(finished(store.downloadRecipe(withAllergen(HUMMUS, 'soy')))).rejects.toThrow();
    expect([await openHummus(store), await openHummus(await startStore())]).toEqual(['sesame', 'sesame']);
  });

  test('two at once of one recipe leave one copy', async () => {
    await finished(Promise.all([store.downloadRecipe(HUMMUS), store.downloadRecipe(HUMMUS)]));
    expect(await openHummus(store)).toBe('sesame');
    expect(files.names()).toHaveLength(2);
  });
});

test('"Delete downloads" takes leftovers too, and spares photos and summaries', async () => {
  await store.sync();
  files.put('photo-saved.jpg', 'one');
  files.put('photo-draft.jpg', 'two');
  await store.saveOwnRecipe('own_a', { ...OWN_VALUES, photo: 'photo-saved.jpg' });
  await store.saveDraft('own_b', { ...BLANK_DRAFT, photo: 'photo-draft.jpg' });
  const spared = files.names();
  await finished(store.downloadRecipe(HUMMUS));
  await finished(store.downloadRecipe(MANDI));
  files.put('download-interrupted.json', '{"id":');

  await store.deleteAllDownloads();
  expect(files.names()).toEqual(spared);
  expect(storage.records('downloads')).toEqual([]);
});
