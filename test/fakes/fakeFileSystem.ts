import {
  closeSync,
  copyFileSync,
  mkdirSync,
  openSync,
  readdirSync,
  readSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import type { FileInfo, FileSystem } from '@/device/types';
import { createTemporaryDirectory } from '../support/temporaryDirectories';

export interface FakeFileSystem extends FileSystem {
  /** The file that the next pickFile returns; null cancels the picker. */
  pickedPath: string | null;
  writeTemporaryFile(name: string, content: string | Uint8Array): string;
  listExportedPaths(): string[];
  listSavedPaths(): string[];
}

function getFileInfo(path: string): FileInfo {
  return { uri: path, name: basename(path), sizeBytes: statSync(path).size };
}

/** Real files in a temporary directory, with paths as URIs. */
export function createFakeFileSystem(): FakeFileSystem {
  const root = createTemporaryDirectory();
  mkdirSync(join(root, 'exports'));
  mkdirSync(join(root, 'saved'));
  const listPaths = (directory: string): string[] =>
    readdirSync(join(root, directory)).map((name) => join(root, directory, name));

  const fileSystem: FakeFileSystem = {
    pickedPath: null,
    listExportedPaths: () => listPaths('exports'),
    listSavedPaths: () => listPaths('saved'),
    writeTemporaryFile(name, content) {
      writeFileSync(join(root, name), content);
      return join(root, name);
    },
    createExportFile(fileName) {
      const uri = join(root, 'exports', fileName);
      const descriptor = openSync(uri, 'w');
      return { uri, writeBytes: (bytes) => writeFileSync(descriptor, bytes), close: () => closeSync(descriptor) };
    },
    async moveToExports(uri, fileName) {
      renameSync(uri, join(root, 'exports', fileName));
      return join(root, 'exports', fileName);
    },
    openFile(uri) {
      const descriptor = openSync(uri, 'r');
      return {
        readBytes(maxByteCount) {
          const bytes = new Uint8Array(maxByteCount);
          return bytes.subarray(0, readSync(descriptor, bytes));
        },
        close: () => closeSync(descriptor),
      };
    },
    deleteFile: (uri) => rmSync(uri),
    clearCachedFiles: async () => listPaths('exports').forEach((path) => rmSync(path)),
    pickFile: async () => (fileSystem.pickedPath === null ? null : getFileInfo(fileSystem.pickedPath)),
    pickDirectory: async () => ({
      async copyFile(uri) {
        const copyPath = join(root, 'saved', basename(uri));
        copyFileSync(uri, copyPath);
        return getFileInfo(copyPath);
      },
    }),
  };
  return fileSystem;
}
