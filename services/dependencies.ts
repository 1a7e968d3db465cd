import type { Repo } from '@/database/repo';
import type { Clock, Crypto, FileSystem, Printer, SecureStore, Sharing } from '@/device/types';

export interface Dependencies {
  appVersion: string;
  repo: Repo;
  clock: Clock;
  crypto: Crypto;
  secureStore: SecureStore;
  fileSystem: FileSystem;
  sharing: Sharing;
  printer: Printer;
}
