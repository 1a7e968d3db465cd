import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { hasNativeErrorCode } from './nativeError';
import type { FileInfo, FileSystem } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print and expo-document-picker each write into their own directory of the cache. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function getExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/**
 * On Android a listed file's `name` is the end of its document ID, not its display name: `backup.json` in a
 * subdirectory, `1A2B-3C4D:backup.json` in the root of a volume, and `msf:42` with a provider that has opaque IDs.
 */
async function copyIntoDirectory(uri: string, directory: Directory): Promise<FileInfo> {
  const source = new File(uri);
  const existingUris = new Set(directory.list().map((entry) => entry.uri));
  const listNewEntries = (): (File | Directory)[] => directory.list().filter((entry) => !existingUris.has(entry.uri));
  const hasSourceName = (entry: File | Directory): boolean => entry.name.endsWith(source.name);
  try {
    await source.copy(directory);
  } catch (error) {
    listNewEntries().find(hasSourceName)?.delete();
    throw error;
  }
  const copy = listNewEntries().find((entry) => hasSourceName(entry) || entry.size === source.size);
  if (!copy) throw new Error(`Directory ${directory.uri} does not list ${source.name} after the copy`);
  return { uri: copy.uri, name: source.name, sizeBytes: copy.size ?? 0 };
}

export const fileSystem: FileSystem = {
  createExportFile(fileName) {
    const file = getExportFile(fileName);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { uri: file.uri, writeBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
  },

  async moveToExports(uri, fileName) {
    const destination = getExportFile(fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },

  openFile: (uri) => new File(uri).open(FileMode.ReadOnly),

  deleteFile: (uri) => new File(uri).delete(),

  async clearCachedFiles() {
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },

  async pickFile() {
    // Accept every type: phones label CSV and JSON files inconsistently.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size } : null;
  },

  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return { copyFile: (uri) => copyIntoDirectory(uri, directory) };
    } catch (error) {
      if (hasNativeErrorCode(error, PICKER_CANCELLED_CODES)) return null;
      throw error;
    }
  },
};
