import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, readdirSync, statSync, watch, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { readSettings } from '../../../server/settings.js';
import { ON_POSTGRES, startBackend, createStorage } from '../../support/backend.js';
import { assertBooksBalance } from '../../support/books.js';
import { PASSWORD, assertRefused, line } from '../../support/client.js';
import { uploadPhoto } from '../../support/photos.js';
import { freePort } from '../../support/postgres.js';
import { CLEAN_ENV, ROOT } from '../../support/serverProcess.js';

const { storage, server, anyone, newOwner } = await startBackend();

function storeOwner(args, env, input = '') {
  return new Promise((resolve) => {
    const options = { cwd: storage.folder, env: { ...CLEAN_ENV, ...storage.env, ...env } };
    const child = execFile(
      process.execPath,
      [join(ROOT, 'server/cli.js'), ...args],
      options,
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}

/** It fails with a message for people, and no stack. */
function assertToldOff({ code, stderr }, message) {
  assert.match(stderr, message);
  assert.doesNotMatch(stderr, /\n\s+at /);
  assert.equal(code, 1);
}

describe('store-owner', { concurrency: 2 }, () => {
  test('--help names every command and every setting', async () => {
    const { code, stdout } = await storeOwner(['--help']);
    const settings = [];
    readSettings(new Proxy({}, { get: (_env, name) => void settings.push(name) }));
    assert.equal(code, 0);
    for (const word of ['serve', 'backup FILE', 'reset-password EMAIL', ...settings])
      assert.ok(stdout.includes(word), word);
  });

  test('a wrong command is told so, with the usage', async () => {
    assertToldOff(await storeOwner(['restore']), /no command "restore"[^]*Usage/);
    assertToldOff(await storeOwner(['backup']), /Expected: store-owner backup FILE/);
    assertToldOff(await storeOwner(['--port=1']), /Unknown option '--port'/);
  });

  test('settings have safe defaults, and a bad one is named', () => {
    const { port, host, rateLimit, trustProxy } = readSettings({ PORT: '' });
    assert.deepEqual([port, host, rateLimit, trustProxy], [4000, '127.0.0.1', 6000, undefined]);
    assert.equal(readSettings({ TRUST_PROXY: '10.0.0.0/8, ::1' }).trustProxy, '10.0.0.0/8, ::1');
    const bad = {
      PORT: ['web', '-1', '65536', '80.5'],
      RATE_LIMIT: ['off', '-1'],
      MAX_STORES: ['none', '-1'],
      TRUST_PROXY: ['true', '0.0.0.0/0', '10.0.0.1/33'],
      DATABASE_URL: ['mysql://x'],
      FCM_URL: ['fcm'],
    };
    for (const [name, values] of Object.entries(bad)) {
      for (const value of values)
        assert.throws(() => readSettings({ [name]: value }), { message: new RegExp(`^${name} must be`) });
    }
  });

  test('what stops it from serving is said in a line', async () => {
    const file = join(storage.folder, 'not-json');
    writeFileSync(file, 'private key');
    assertToldOff(await storeOwner([], { PORT: 'web' }), /^PORT must be/);
    assertToldOff(await storeOwner([], { PORT: new URL(server.url).port }), /^Port \d+ is already in use/);
    assertToldOff(await storeOwner(['serve'], { FCM_CREDENTIALS: file }), /^FCM_CREDENTIALS must be/);
    assertToldOff(
      await storeOwner([], { DATABASE_URL: '', DATA_DIR: file }),
      /^Cannot open the database in DATA_DIR/,
    );
    const unreachable = await storeOwner([], {
      DATABASE_URL: `postgres://shop:private@127.0.0.1:${await freePort()}/shop`,
    });
    assertToldOff(unreachable, /^Cannot open the database at DATABASE_URL: .*ECONNREFUSED/);
    assert.doesNotMatch(unreachable.stderr, /private/);
  });

  test('reset-password gives a new password, and ends every session and socket', async () => {
    const [owner, other] = [await newOwner(), await newOwner()];
    const socket = await owner.listen();
    const signIn = (password) => anyone.send('POST', '/auth/sign-in', { email: owner.email, password });

    const { stdout } = await storeOwner(['reset-password', owner.email.toUpperCase()]);
    assertRefused(await owner.send('GET', '/profile'), 401, 'unauthorized');
    assert.equal(await socket.closed(), 4401);
    assertRefused(await signIn(PASSWORD), 401, 'invalid_credentials');
    assert.equal((await signIn(/New password: (\S{19})\n/.exec(stdout)[1])).status, 200);
    await other.get('/profile');

    await storeOwner(['reset-password', owner.email, '--stdin'], {}, 'chosen by the owner\n');
    assert.equal((await signIn('chosen by the owner')).status, 200);
    assertToldOff(
      await storeOwner(['reset-password', owner.email, '--stdin'], {}, 'short'),
      /8 to 200 characters/,
    );
    assertToldOff(await storeOwner(['reset-password', 'nobody@example.com']), /^No account has the email/);
  });

  test('a command run from the wrong folder makes no empty store', async () => {
    const elsewhere = { DATABASE_URL: '', DATA_DIR: join(storage.folder, 'elsewhere') };
    assertToldOff(await storeOwner(['backup', 'copy.db'], elsewhere), /^There is no store in/);
    assertToldOff(
      await storeOwner(['reset-password', 'shop@example.com'], elsewhere),
      /^There is no store in/,
    );
    assert.ok(!existsSync(elsewhere.DATA_DIR));
  });

  test(
    'backup sends a PostgreSQL operator to pg_dump',
    { skip: !ON_POSTGRES && 'needs PostgreSQL' },
    async () => {
      assertToldOff(await storeOwner(['backup', 'copy.db']), /pg_dump/);
    },
  );

  test(
    'backup copies a store that is taking orders, and a server opens the copy',
    { skip: ON_POSTGRES && 'needs SQLite' },
    async (t) => {
      const owner = await newOwner();
      const photo = await uploadPhoto(owner);
      const product = await owner.addProduct({ stock: 1_000_000, imageIds: [photo.id] });
      const earlier = await owner.sell([line(product)]);
      const restored = await createStorage({ t });
      const copy = join(restored.folder, 'store.db');

      let result;
      storeOwner(['backup', copy]).then((given) => (result = given));
      while (!result) await owner.sell([line(product)]);
      assert.deepEqual(
        [result.code, readdirSync(restored.folder), statSync(copy).mode & 0o777],
        [0, ['store.db'], 0o600],
      );

      const bytes = readFileSync(copy);
      assertToldOff(await storeOwner(['backup', copy]), /already exists/);
      assert.ok(readFileSync(copy).equals(bytes));
      assertToldOff(await storeOwner(['backup', 'no/such/folder.db']), /^Cannot write/);

      const there = owner.at(await restored.serve());
      assert.deepEqual(await there.get(`/orders/${earlier.id}`), earlier);
      assert.deepEqual(await there.get(`/images/${photo.id}`), await owner.get(`/images/${photo.id}`));
      await assertBooksBalance(await restored.connect());
    },
  );

  test('an interrupted backup leaves no file behind', { skip: ON_POSTGRES && 'needs SQLite' }, async (t) => {
    const large = await startBackend({ t });
    await large.outside.script('CREATE TABLE ballast AS SELECT zeroblob(100000000)');
    const { folder } = await createStorage({ t });
    const watcher = watch(folder);
    t.after(() => watcher.close());

    const backup = spawn(process.execPath, [join(ROOT, 'server/cli.js'), 'backup', join(folder, 'copy.db')], {
      env: { ...CLEAN_ENV, ...large.storage.env },
    });
    watcher.once('change', () => backup.kill('SIGINT'));
    const [code] = await once(backup, 'close');
    // On a loaded machine the copy can be finished before the signal comes.
    assert.deepEqual(readdirSync(folder), code === 0 ? ['copy.db'] : []);
  });
});
