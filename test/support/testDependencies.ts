import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { createRepo } from '@/database/repo';
import { createFaultyDriver, type FaultyDriver } from '@/dev/fakes/faultyDriver';
import type { Dependencies } from '@/services/dependencies';
import { createFakeClock, type FakeClock } from '../fakes/fakeClock';
import { createFakeFileSystem, type FakeFileSystem } from '../fakes/fakeFileSystem';
import { createNodeSqliteDriver } from '../fakes/nodeSqliteDriver';

/** Friday 8 January 2027, 09:42 in Asia/Jakarta. */
const INITIAL_TIME = '2027-01-08T02:42:00.000Z';

export interface TestDependencies extends Dependencies {
  clock: FakeClock;
  fileSystem: FakeFileSystem;
  driver: FaultyDriver;
  sharedPaths: string[];
  printedPaths: string[];
}

/** The real Repo on better-sqlite3, with a fake for each device. A rendered "PDF" holds its HTML. */
export function createTestDependencies(databasePath?: string): TestDependencies {
  const driver = createFaultyDriver(createNodeSqliteDriver(databasePath));
  const fileSystem = createFakeFileSystem();
  const sharedPaths: string[] = [];
  const printedPaths: string[] = [];
  let storedUserId: string | null = null;

  return {
    appVersion: '1.0.0',
    repo: createRepo(driver),
    clock: createFakeClock(INITIAL_TIME),
    crypto: {
      createId: randomUUID,
      getRandomBytes: randomBytes,
      digestSha256: async (bytes) => createHash('sha256').update(bytes).digest(),
    },
    secureStore: {
      getUserId: async () => storedUserId,
      async setUserId(userId) {
        storedUserId = userId;
      },
      async deleteUserId() {
        storedUserId = null;
      },
    },
    sharing: { shareFile: async (uri) => void sharedPaths.push(uri) },
    printer: {
      renderPdf: async ({ html }) => fileSystem.writeTemporaryFile('rendered.pdf', html),
      printPdf: async (uri) => void printedPaths.push(uri),
    },
    fileSystem,
    driver,
    sharedPaths,
    printedPaths,
  };
}
