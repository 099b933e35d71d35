import { runAll } from './steps.js';

/**
 * Adds the table that the health check writes to, and the index that adds up a store's photos.
 * @type {import('../migrate.js').Migration}
 */
export const roomToWrite = (db, { tableOptions }) =>
  runAll(db, [
    `create table write_probe (filler text not null) ${tableOptions}`,
    `create index images_by_store on images (store_id, id, (length(picture) + length(thumbnail)))`,
  ]);
