import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PictureBrief } from '@core/recipe/picture-forms';

import type { Queries } from '../db/tables';
import { picturePath, type PictureAddress } from './address';
import type { Painter } from './painter-pool';

/** Waiting pictures for each thread: a screenful or two, which it finishes well within the app's patience. */
const QUEUE_PER_THREAD = 12;

export class QueueFullError extends Error {}

/** The picture files in a data folder. They are a cache: each can be made again from the database. */
export class MediaStore {
  private readonly folder: string;
  private readonly underWay = new Map<string, Promise<Uint8Array | undefined>>();
  private painting = 0;

  constructor(
    dataDir: string,
    private readonly queries: Queries,
    private readonly painter: Painter,
  ) {
    this.folder = path.resolve(dataDir, 'media');
  }

  has(address: PictureAddress): boolean {
    return existsSync(this.fileOf(address));
  }

  async read(address: PictureAddress): Promise<Buffer | undefined> {
    try {
      return await readFile(this.fileOf(address));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
      throw error;
    }
  }

  /** Makes and stores a picture, once for all who ask meanwhile. Undefined if no recipe has that address. */
  make(address: PictureAddress): Promise<Uint8Array | undefined> {
    const file = this.fileOf(address);
    const making = this.underWay.get(file) ?? this.produce(address).finally(() => this.underWay.delete(file));
    this.underWay.set(file, making);
    return making;
  }

  private fileOf(address: PictureAddress): string {
    return path.join(this.folder, picturePath(address));
  }

  private async produce(address: PictureAddress): Promise<Uint8Array | undefined> {
    const source = await this.queries
      .selectFrom('recipes')
      .leftJoin('photos', 'recipe_id', 'id')
      .select(['brief_json', `${address.size} as photo`])
      .where('id', '=', address.recipeId)
      .where('picture_hash', '=', address.hash)
      .executeTakeFirst();
    const picture = source?.brief_json ? await this.paint(JSON.parse(source.brief_json), address) : source?.photo;
    if (picture) await this.write(address, picture);
    return picture ?? undefined;
  }

  private async paint(brief: PictureBrief, { size }: PictureAddress): Promise<Uint8Array> {
    if (this.painting >= this.painter.threads * QUEUE_PER_THREAD) throw new QueueFullError();
    this.painting += 1;
    try {
      return await this.painter.paint({ brief, size });
    } finally {
      this.painting -= 1;
    }
  }

  /** Renamed into place, so that a stop halfway never leaves part of a picture at an immutable address. */
  private async write(address: PictureAddress, picture: Uint8Array): Promise<void> {
    const file = this.fileOf(address);
    const draft = `${file}.${randomUUID()}.part`;
    await mkdir(path.dirname(file), { recursive: true });
    try {
      await writeFile(draft, picture);
      await rename(draft, file);
    } finally {
      await rm(draft, { force: true });
    }
  }
}
