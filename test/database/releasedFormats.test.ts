import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { signIn } from '@/services/authentication';
import { createCheckoutQuote } from '@/services/checkout';
import { resolveScan } from '@/services/exit';
import { restoreText, saveBackupText } from '../support/databaseFiles';
import { createTemporaryDirectory } from '../support/temporaryDirectories';
import { createTestDependencies } from '../support/testDependencies';

// Release 1.0.0 wrote these two files from the same records. They never change: a new format adds a directory.
const BACKUP_TEXT = readFileSync('test/fixtures/format-1/backup.json', 'utf8');
const CREDENTIALS = { username: 'owner', password: 'palang-demo' };

async function openDatabaseFixture() {
  const databasePath = join(createTemporaryDirectory(), 'palang.db');
  copyFileSync('test/fixtures/format-1/palang.db', databasePath);
  return createTestDependencies(databasePath);
}

async function restoreBackupFixture() {
  const dependencies = createTestDependencies();
  await restoreText({ dependencies }, BACKUP_TEXT);
  return dependencies;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the %s of format 1', (_title, openFixture) => {
  it('opens with every record', async () => {
    const dependencies = await openFixture();
    const { currentUser: admin } = await signIn(dependencies, CREDENTIALS);
    const { sites, users, tariffs, sessions } = JSON.parse(BACKUP_TEXT);

    expect(JSON.parse(await saveBackupText({ dependencies, admin }))).toMatchObject({
      sites,
      users,
      tariffs,
      sessions,
    });
  });

  it('quotes the fee for its QR ticket', async () => {
    const dependencies = await openFixture();
    const { currentUser, sites } = await signIn(dependencies, CREDENTIALS);

    const { session } = await resolveScan(dependencies, currentUser, {
      siteId: sites[1].id,
      text: 'PKR1|MPR2NN3W|d7d77127-f75c-4505-9fd3-d2ebd760c25e',
    });

    expect((await createCheckoutQuote(dependencies, currentUser, { sessionId: session.id })).fee.total).toBe(5_000);
  });
});
