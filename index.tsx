import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { AppDependencies } from '@/context/DependenciesContext';
import { createRepo } from '@/database/repo';
import { cameraPermission } from '@/device/cameraPermission';
import { CameraScanner } from '@/device/CameraScanner';
import { clock } from '@/device/clock';
import { crypto } from '@/device/crypto';
import { fileSystem } from '@/device/fileSystem';
import { printer } from '@/device/printer';
import { secureStore } from '@/device/secureStore';
import { sharing } from '@/device/sharing';
import { createSqliteDriver } from '@/device/sqliteDriver';
import { viewCapture } from '@/device/viewCapture';
import { App } from './App';

const dependencies: AppDependencies = {
  appVersion: Constants.expoConfig?.version ?? '',
  repo: createRepo(createSqliteDriver('palang.db')),
  clock,
  crypto,
  secureStore,
  fileSystem,
  sharing,
  printer,
  Scanner: CameraScanner,
  cameraPermission,
  viewCapture,
};

registerRootComponent(() => <App dependencies={dependencies} />);
