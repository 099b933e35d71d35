// What keeps photos from taking the disk or the memory that orders need.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import { request } from 'node:http';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import { LIMITS } from '../../utils/limits.js';
import { ON_POSTGRES, startBackend } from '../support/backend.js';
import { assertRefused, line } from '../support/client.js';
import { photoForm, plainImage, uploadPhoto } from '../support/photos.js';
import { until } from '../support/until.js';

const { storage, server, outside, newOwner } = await startBackend();

const MEGABYTE = 2 ** 20;
const small = await plainImage().jpeg().toBuffer();
const upload = (owner, bytes = small) => owner.send('POST', '/images', photoForm(bytes));
const photosOf = ({ storeId }) => outside.query('SELECT id FROM images WHERE store_id = ?', [storeId]);

/** Sends a photo and hangs on. With `announced`, the request claims to be that long and is never finished. */
async function startUpload({ url, token }, bytes, announced) {
  const form = new Response(photoForm(bytes));
  const body = Buffer.from(await form.arrayBuffer());
  const sending = request(`${url}/api/images`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': form.headers.get('content-type'),
      'content-length': announced ?? body.length,
    },
  });
  sending.on('error', () => {});
  const replied = new Promise((resolve) => sending.once('response', resolve));
  await new Promise((sent) => sending.write(announced ? body.subarray(0, -100) : body, sent));
  return { replied, hangUp: () => sending.socket.end() };
}

test('a store keeps at most 200 photos that no product uses', async () => {
  const owner = await newOwner();
  const first = await uploadPhoto(owner);
  await outside.transaction(async () => {
    for (let count = 1; count < 199; count += 1) {
      await outside.query(
        'INSERT INTO images SELECT ?, store_id, touched_at, thumbnail, picture FROM images WHERE id = ?',
        [randomUUID(), first.id],
      );
    }
  });
  const replies = await Promise.all([upload(owner), upload(owner), upload(owner)]);
  assert.deepEqual(replies.map(({ status, body }) => body.code ?? status).sort(), [
    201,
    'too_many_photos',
    'too_many_photos',
  ]);

  await uploadPhoto(await newOwner());
  await owner.addProduct({ imageIds: [first.id] });
  await uploadPhoto(owner);
  assertRefused(await upload(owner), 409, 'too_many_photos');
});

test("a store's photos stop at its quota, used or not", async (t) => {
  const owner = await newOwner();
  const photo = await uploadPhoto(owner);
  await owner.addProduct({ imageIds: [photo.id] });
  const sizes = await Promise.all(
    [photo.url, photo.thumbnailUrl].map((url) => owner.get(url.replace('/api', ''))),
  );

  const { storePhotoBytes } = LIMITS;
  t.after(() => Object.assign(LIMITS, { storePhotoBytes }));
  LIMITS.storePhotoBytes = 2 * Buffer.concat(sizes).length;
  await uploadPhoto(owner);
  assertRefused(await upload(owner), 409, 'photo_quota');
  await uploadPhoto(await newOwner());
});

test(
  'a nearly full disk refuses photos, and goes on taking orders',
  { skip: ON_POSTGRES && 'needs SQLite' },
  async (t) => {
    const owner = await newOwner();
    const disk = { bsize: MEGABYTE };
    t.mock.method(fs, 'statfs', async () => disk);
    for (const [blocks, least] of [
      [100_000, 500],
      [400, 100],
    ]) {
      Object.assign(disk, { blocks, bavail: least });
      await uploadPhoto(owner);
      disk.bavail -= 1;
      assertRefused(await upload(owner), 507, 'disk_full');
    }
    await owner.sell([line(await owner.addProduct())]);
  },
);

test('a photo that would take too much memory is refused as too large, from its header alone', async () => {
  const owner = await newOwner();
  const progressive = await plainImage().jpeg({ progressive: true }).toBuffer();
  const frame = progressive.indexOf(Buffer.from([0xff, 0xc2]));
  progressive.writeUInt16BE(9_000, frame + 5);
  progressive.writeUInt16BE(12_000, frame + 7);

  async function png(image, width, height) {
    const bytes = await image.toBuffer();
    bytes.writeUInt32BE(width, 16);
    bytes.writeUInt32BE(height, 20);
    bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
    return bytes;
  }
  const lossless = await plainImage().webp({ lossless: true }).toBuffer();
  lossless.writeUInt32LE(11_999 + (8_999 << 14), 21);

  for (const bytes of [
    progressive,
    await png(plainImage().toColourspace('rgb16').png(), 12_000, 9_000),
    await png(plainImage().png({ progressive: true }), 8_000, 6_000),
    await png(plainImage().png(), 500_000, 20),
    lossless,
  ]) {
    assertRefused(await upload(owner, bytes), 413, 'too_large');
  }
  assert.equal(
    (await upload(owner, await plainImage(4_000, 3_000).jpeg({ progressive: true }).toBuffer())).status,
    201,
  );
});

test("uploads past a store's room are refused at once, and hanging up gives the room back", async () => {
  const [owner, second, third] = [await newOwner(), await newOwner(), await newOwner()];
  /** Starts uploads of the largest size that never end, and gives them once one has been refused. */
  async function overfill(client, count) {
    const hanging = await Promise.all(
      Array.from({ length: count }, () => startUpload(client, small, 20 * MEGABYTE)),
    );
    const { statusCode, headers } = await Promise.race(hanging.map(({ replied }) => replied));
    assert.deepEqual([statusCode, headers['retry-after']], [503, '2']);
    return hanging;
  }

  const hanging = await overfill(owner, 3);
  assertRefused(await upload(owner), 503, 'busy');
  await uploadPhoto(second);
  hanging.push(...(await overfill(second, 2)));
  assertRefused(await upload(third), 503, 'busy');

  for (const { hangUp } of hanging) hangUp();
  const largest = Buffer.concat([small], 20 * MEGABYTE);
  await until(async () => {
    const replies = await Promise.all([
      upload(owner, largest),
      upload(owner, largest),
      upload(second, largest),
    ]);
    return replies.every(({ status }) => status === 201);
  });
});

test('an upload that is cancelled while it waits is not stored', async () => {
  const owner = await newOwner();
  const logged = server.log();
  const slow = await plainImage(6_000, 4_000).toColourspace('rgb16').png({ compressionLevel: 1 }).toBuffer();
  const { replied } = await startUpload(owner, slow);
  for (let count = 0; count < 3; count += 1) (await startUpload(owner, slow)).hangUp();

  await replied;
  await uploadPhoto(owner);
  assert.deepEqual([(await photosOf(owner)).length, server.log()], [2, logged]);
});

test(
  'a converter that is killed is replaced',
  { skip: process.platform !== 'linux' && 'needs /proc' },
  async () => {
    const spawned = await storage.spawn();
    const owner = (await newOwner()).at(spawned);
    const children = () => fs.readFile(`/proc/${spawned.pid}/task/${spawned.pid}/children`, 'utf8');
    const converter = await until(async () => (await uploadPhoto(owner)) && Number(await children()));
    process.kill(converter, 'SIGKILL');
    await until(async () => (await children()) === '');
    await uploadPhoto(owner);
    assert.equal(await spawned.stop(), 0);
  },
);
