import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { startBackend } from '../support/backend.js';
import { assertInvalid, assertRefused, inDays } from '../support/client.js';
import { photoForm, plainImage, uploadPhoto } from '../support/photos.js';
import { until } from '../support/until.js';

const { storage, outside, anyone, newOwner } = await startBackend();
const owner = await newOwner();

const upload = (bytes) => owner.send('POST', '/images', photoForm(bytes));
const download = (url) => anyone.send('GET', url.replace(/^\/api/, ''));

async function colourAt(bytes, left, top) {
  const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((level) => Math.round(level / 255));
}

test('a sideways photo with a GPS tag is stored upright, smaller and without metadata', async () => {
  const leftHalf = await plainImage(2000, 3000, 'blue').png().toBuffer();
  const taken = await plainImage(4000, 3000, 'red')
    .composite([{ input: leftHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: 'SamplePhone' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 35/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  assert.ok(taken.includes('SamplePhone'));

  const { status, body: photo } = await upload(taken);
  assert.deepEqual([status, Object.keys(photo)], [201, ['id', 'url', 'thumbnailUrl']]);
  for (const [url, size] of [
    [photo.url, [1200, 1600]],
    [photo.thumbnailUrl, [240, 240]],
  ]) {
    const { body, headers } = await download(url);
    const { width, height, exif, xmp, icc, orientation } = await sharp(body).metadata();
    assert.deepEqual([width, height], size);
    assert.deepEqual([exif, xmp, icc, orientation].filter(Boolean), []);
    assert.deepEqual(
      [await colourAt(body, 5, 5), await colourAt(body, 5, height - 5)],
      [
        [0, 0, 1],
        [1, 0, 0],
      ],
    );
    assert.deepEqual(
      [headers.get('content-type'), headers.get('cache-control')],
      ['image/jpeg', 'public, max-age=31536000, immutable'],
    );
  }
});

test('PNG and WebP are taken too: never enlarged, and white where they were clear', async () => {
  for (const format of ['png', 'webp']) {
    const { body: photo } = await upload(await plainImage(40, 30, '#00000000').toFormat(format).toBuffer());
    const { body } = await download(photo.url);
    assert.equal((await sharp(body).metadata()).width, 40);
    assert.deepEqual(await colourAt(body, 5, 5), [1, 1, 1]);
  }
});

test('what is not a whole JPEG, PNG or WebP is refused, and the next upload still works', async () => {
  const jpeg = await sharp({
    create: { width: 300, height: 300, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 } },
  })
    .jpeg()
    .toBuffer();
  for (const bytes of [
    Buffer.alloc(0),
    Buffer.from('not a photo'),
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    await plainImage().gif().toBuffer(),
    await plainImage().tiff().toBuffer(),
    jpeg.subarray(0, jpeg.length / 2),
  ]) {
    assertInvalid(await upload(bytes), 'file', 'bad_image');
  }
  assert.equal((await upload(jpeg)).status, 201);
});

test('the photo comes in the multipart field "file"', async () => {
  assertInvalid(await owner.send('POST', '/images', photoForm('x', 'other')), 'file', 'required');
  assertInvalid(await owner.send('POST', '/images', {}), 'file', 'required');
  const cutShort = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
  for (const type of ['multipart/form-data', 'multipart/form-data; boundary=b']) {
    assertRefused(
      await owner.send('POST', '/images', cutShort, { 'content-type': type }),
      400,
      'bad_request',
    );
  }
});

test('a photo has at most 20 MB and 110 megapixels', async () => {
  const small = await plainImage().jpeg().toBuffer();
  const padded = (size) => Buffer.concat([small], size);
  assert.equal((await upload(padded(20 * 1024 * 1024))).status, 201);
  assertRefused(await upload(padded(20 * 1024 * 1024 + 1)), 413, 'too_large');

  const largest = await plainImage(11_000, 10_000).jpeg({ optimiseCoding: false }).toBuffer();
  assert.equal((await upload(largest)).status, 201);
  // The frame header holds the height five bytes after its marker.
  largest.writeUInt16BE(10_001, largest.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  assertRefused(await upload(largest), 413, 'too_large');
});

test("a product's photos keep their order, and a list replaces the old one", async () => {
  const photos = [await uploadPhoto(owner), await uploadPhoto(owner), await uploadPhoto(owner)];
  const ids = photos.map(({ id }) => id);
  const product = await owner.addProduct({ imageIds: ids });
  const change = (fields) => owner.send('PATCH', `/products/${product.id}`, fields);

  assert.deepEqual(product.images, photos);
  assert.deepEqual((await change({ imageIds: [ids[2], ids[0], ids[2]] })).body.images, [
    photos[2],
    photos[0],
  ]);
  assertRefused(await change({ imageIds: [ids[1], randomUUID()] }), 404, 'not_found');
  assert.deepEqual((await change({ name: 'Other' })).body.images, [photos[2], photos[0]]);
  assert.deepEqual((await change({ imageIds: [] })).body.images, []);
});

test('a photo is removed a day after its upload or its last use, and never while in use', async () => {
  const [used, shared, dropped, deleted, forgotten] = await Promise.all(
    Array.from({ length: 5 }, () => uploadPhoto(owner)),
  );
  const kept = await owner.addProduct({ imageIds: [used.id, shared.id, dropped.id] });
  const gone = await owner.addProduct({ imageIds: [shared.id, deleted.id] });
  const exists = async ({ url }) => (await download(url)).status === 200;
  const age = (days) => outside.query('UPDATE images SET touched_at = ?', [inDays(-days)]);
  async function restartUntilGone(photo) {
    const restarted = await storage.serve();
    await until(async () => !(await exists(photo)));
    await restarted.stop();
  }

  await age(1.1);
  await owner.patch(`/products/${kept.id}`, { imageIds: [used.id, shared.id] });
  await owner.must('DELETE', `/products/${gone.id}`);
  const fresh = await uploadPhoto(owner);
  await restartUntilGone(forgotten);
  assert.deepEqual(await Promise.all([used, shared, dropped, deleted, fresh].map(exists)), [
    true,
    true,
    true,
    true,
    true,
  ]);

  await age(1.1);
  await restartUntilGone(dropped);
  assert.deepEqual(await Promise.all([used, shared, deleted, fresh].map(exists)), [true, true, false, false]);
  assert.equal((await download(dropped.url)).headers.get('cache-control'), 'no-store');
});
