import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { ConnectionQueue } from '@/database/connectionQueue';
import { createNodeSqliteDriver } from '../fakes/nodeSqliteDriver';
import { createInstallation } from '../support/installation';
import { createTemporaryDirectory } from '../support/temporaryDirectories';
import { createTestDependencies } from '../support/testDependencies';

async function writeThenFail({ settings }) {
  await settings.setValue('theme', 'dark');
  throw new Error('Injected failure');
}

it('rolls back a failed transaction', async () => {
  const { repo } = createTestDependencies();

  await expect(repo.runTransaction(writeThenFail)).rejects.toThrow('Injected failure');

  expect((await repo.settings.getSettings()).theme).toBe('system');
});

it('keeps a concurrent write out of a transaction that rolls back', async () => {
  const { repo } = createTestDependencies();
  let concurrentWrite;

  const transaction = repo.runTransaction((tables) => {
    concurrentWrite = repo.settings.setValue('currency', 'MYR');
    return writeThenFail(tables);
  });
  await expect(transaction).rejects.toThrow('Injected failure');
  await concurrentWrite;

  expect((await repo.settings.getSettings()).currency).toBe('MYR');
});

it('reports diskFull when SQLite has rolled the transaction back by itself', async () => {
  const queue = new ConnectionQueue(createNodeSqliteDriver());
  await queue.executeScript('PRAGMA max_page_count = 1');

  const transaction = queue.runTransaction((sql) =>
    sql.runStatement('REPLACE INTO sign_in_lock VALUES (1, 0, $text)', { text: 'x'.repeat(100_000) }),
  );

  await expect(transaction).rejects.toMatchObject({ code: 'diskFull' });
});

it('opens with a write-ahead log and full synchronization', async () => {
  const queue = new ConnectionQueue(createNodeSqliteDriver(join(createTemporaryDirectory(), 'palang.db')));

  expect(await queue.getRows('SELECT * FROM pragma_journal_mode, pragma_synchronous')).toEqual([
    { journal_mode: 'wal', synchronous: 2 },
  ]);
});

it('refuses a database of a newer version and leaves it untouched', async () => {
  const databasePath = join(createTemporaryDirectory(), 'newer.db');
  new Database(databasePath).exec('PRAGMA user_version = 999').close();
  const originalBytes = readFileSync(databasePath);

  await expect(createTestDependencies(databasePath).repo.sites.listSites()).rejects.toMatchObject({
    code: 'databaseTooNew',
  });

  expect(readFileSync(databasePath)).toEqual(originalBytes);
});

it.each([
  ['a second active session of a plateKey', { plate: 'B1234XY' }, /UNIQUE/],
  ['a completed session without a fee', { status: 'completed' }, /CHECK/],
  ['an active session with a fee', { fee: 1_000 }, /CHECK/],
  ['an unknown site', { siteId: 'unknown' }, /FOREIGN KEY/],
])('rejects %s in the schema', async (_title, fields, expectedMessage) => {
  const { dependencies, insertActiveSession } = await createInstallation();
  const session = {
    ...(await insertActiveSession({ plate: 'B 1234 XY' })),
    id: 'second',
    ticketCode: 'AAAAAAAA',
    plate: 'D 1 A',
  };

  await expect(dependencies.repo.sessions.insertSessions([{ ...session, ...fields }])).rejects.toThrow(expectedMessage);
});

it('does not update a finished session', async () => {
  const { dependencies, admin, insertVoidedSession } = await createInstallation();
  const { id, exitAt } = await insertVoidedSession();

  await expect(
    dependencies.repo.sessions.markVoided(id, { exitAt, exitUserId: admin.id, voidReason: 'Again' }),
  ).rejects.toThrow(/no active session/);
});
