import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join, resolve } from 'node:path';
import { text as readText } from 'node:stream/consumers';
import Database from 'better-sqlite3';
import { buildSync } from 'esbuild';
import { alea } from 'seedrandom';
import { createInstallation } from '../support/installation';
import { createTemporaryDirectory } from '../support/temporaryDirectories';

const KILL_COUNT = 50;
const MAX_KILL_DELAY_MS = 40;

/** Resolves to the [sessionId, write] pairs that the process acknowledged before SIGKILL. */
async function runUntilKilled(directory, runIndex, killDelayMs) {
  const child = spawn(process.execPath, ['gate.js', 'palang.db', `K${runIndex}X`], {
    cwd: directory,
    env: { ...process.env, NODE_PATH: resolve('node_modules'), TMPDIR: directory },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.once('readable', () => setTimeout(() => child.kill('SIGKILL'), killDelayMs));
  const [output, [, signal]] = await Promise.all([readText(child.stdout), once(child, 'exit')]);

  expect(signal).toBe('SIGKILL');
  return output
    .trim()
    .split('\n')
    .map((line) => line.split(' '));
}

function hasConsistentCheckoutFields({ status, fee, exit_at, exit_user_id, payment_method, tariff_snapshot }) {
  const checkoutValues = [fee, exit_at, exit_user_id, payment_method, tariff_snapshot];
  return status === 'active'
    ? checkoutValues.every((value) => value === null)
    : fee === 4_000 && checkoutValues.every(Boolean);
}

it('keeps every acknowledged write, and no half-completed session, through 50 kills', async () => {
  const directory = createTemporaryDirectory();
  buildSync({
    entryPoints: ['test/faults/gateProcess.ts'],
    outfile: join(directory, 'gate.js'),
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
  // Work on a copy, so that no open connection of this process spares the next one the recovery of the log.
  await createInstallation({ databasePath: join(directory, 'initial.db') });
  await new Database(join(directory, 'initial.db')).backup(join(directory, 'palang.db'));
  const getRandomFraction = alea('kill');

  for (let runIndex = 0; runIndex < KILL_COUNT; runIndex += 1) {
    const acknowledgements = await runUntilKilled(directory, runIndex, getRandomFraction() * MAX_KILL_DELAY_MS);

    const database = new Database(join(directory, 'palang.db'));
    const rows = database.prepare('SELECT * FROM sessions').all();
    const statusById = new Map(rows.map(({ id, status }) => [id, status]));
    const isStored = ([id, write]) => (write === 'entry' ? statusById.has(id) : statusById.get(id) === 'completed');
    expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
    expect(acknowledgements.filter((acknowledgement) => !isStored(acknowledgement))).toEqual([]);
    expect(rows.filter((row) => !hasConsistentCheckoutFields(row))).toEqual([]);
    database.close();
  }
});
