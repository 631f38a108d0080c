import type { Queries } from '../db/tables';
import { PICTURE_SIZES, type PictureAddress } from '../media/address';
import type { MediaStore } from '../media/store';

/** The published pictures that the store lacks, cards first because lists need them first. */
export async function missingPictures(queries: Queries, store: MediaStore): Promise<PictureAddress[]> {
  const recipes = await queries.selectFrom('recipes').select(['id as recipeId', 'picture_hash as hash']).execute();
  return PICTURE_SIZES.flatMap((size) => recipes.map((recipe) => ({ ...recipe, size }))).filter(
    (address) => !store.has(address),
  );
}

/** Makes the pictures, `lanes` at a time. One that fails is reported and does not hold up the rest. */
export async function makePictures(
  store: MediaStore,
  addresses: readonly PictureAddress[],
  lanes: number,
  onDone: (address: PictureAddress, failure?: Error) => void,
): Promise<void> {
  const queue = addresses.values();
  const work = async (): Promise<void> => {
    for (const address of queue) {
      await store.make(address).then(
        () => onDone(address),
        (failure: Error) => onDone(address, failure),
      );
    }
  };
  await Promise.all(Array.from({ length: lanes }, work));
}
