import appConfig from '@/app.json';
import type { AppDependencies } from '@/context/DependenciesContext';
import { createRepo, type Repo } from '@/database/repo';
import { clock } from '@/device/clock';
import { crypto } from '@/device/crypto';
import { createSqliteDriver } from '@/device/sqliteDriver';
import type { CameraPermissionStatus } from '@/device/viewTypes';
import type { ParkingSession } from '@/domain/session';
import { millisecondsInMinute } from 'date-fns/constants';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { type DatasetName, insertDataset } from './datasets';
import { createFakeBrowserFiles } from './fakes/fakeBrowserFiles';
import { createFakeCamera } from './fakes/fakeCamera';
import { createFaultyDriver, type SqlFault } from './fakes/faultyDriver';

const DATABASE_NAME = 'palang-preview.db';

/** What the panel and the browser checks can do to the fakes. */
export interface PreviewControls {
  presentCode(text: string): void;
  setCameraStatus(status: CameraPermissionStatus): void;
  failCamera(): void;
  advanceClock(minutes: number): void;
  setSqlFault(fault: SqlFault | null): void;
  getSqlIdleDurationMs(): number;
  listRecentSessions(): Promise<ParkingSession[]>;
  reinstall(datasetName: DatasetName): void;
}

export interface PreviewEnvironment {
  dependencies: AppDependencies;
  controls: PreviewControls;
}

function getClockOffsetMs(): number {
  return Number(localStorage.getItem('clockOffsetMs'));
}

/** Makes the app read the clock and the camera permission again, as after a visit to the phone's settings. */
function emitForegroundEvent(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

async function listRecentSessions(repo: Repo): Promise<ParkingSession[]> {
  const sessions: ParkingSession[] = [];
  for (const site of await repo.sites.listSites()) {
    sessions.push(
      ...(await repo.gate.listActiveSessions(site.id, null, 8)),
      ...(await repo.gate.listLatestExits(site.id, 2)),
    );
  }
  return sessions;
}

export async function createPreviewEnvironment(): Promise<PreviewEnvironment> {
  const camera = createFakeCamera();
  const driver = createFaultyDriver(createSqliteDriver(DATABASE_NAME));
  const dependencies: AppDependencies = {
    ...createFakeBrowserFiles(),
    appVersion: appConfig.expo.version,
    repo: createRepo(driver),
    clock: { ...clock, getTime: () => new Date(Date.now() + getClockOffsetMs()) },
    crypto,
    secureStore: {
      getUserId: async () => localStorage.getItem('userId'),
      setUserId: async (userId) => localStorage.setItem('userId', userId),
      deleteUserId: async () => localStorage.removeItem('userId'),
    },
    Scanner: camera.Scanner,
    cameraPermission: camera.permission,
  };

  if (!localStorage.getItem('isInstalled')) {
    await deleteDatabaseAsync(DATABASE_NAME);
    await insertDataset(dependencies, (localStorage.getItem('datasetName') ?? 'demo') as DatasetName);
    localStorage.setItem('isInstalled', 'true');
  }
  driver.setFault(JSON.parse(localStorage.getItem('launchSqlFault') ?? 'null'));

  const controls: PreviewControls = {
    presentCode: camera.presentCode,
    failCamera: camera.failMount,
    setSqlFault: driver.setFault,
    getSqlIdleDurationMs: driver.getIdleDurationMs,
    listRecentSessions: () => listRecentSessions(dependencies.repo),
    setCameraStatus(status) {
      camera.setStatus(status);
      emitForegroundEvent();
    },
    advanceClock(minutes) {
      localStorage.setItem('clockOffsetMs', String(getClockOffsetMs() + minutes * millisecondsInMinute));
      emitForegroundEvent();
    },
    reinstall(datasetName) {
      localStorage.clear();
      localStorage.setItem('datasetName', datasetName);
      location.assign('/');
    },
  };
  Object.assign(window, { previewControls: controls });
  return { dependencies, controls };
}
