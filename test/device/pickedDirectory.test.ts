import { Directory, File, Paths } from 'expo-file-system';
import { fileSystem } from '@/device/fileSystem';
import { createNativeError } from './createNativeError';

const BACKUP_TEXT = '{"formatVersion":1}';
const DOCUMENTS_URI = 'content://provider/tree/root/document';
const DISK_FULL_ERROR = createNativeError('ERR_UNEXPECTED', 'write failed: ENOSPC (No space left on device)');

let directory: Directory;

function createDirectory(uri: string): void {
  directory = new Directory(uri);
  directory.create({ intermediates: true, overwrite: true });
}

/** Replaces the native copy with one that leaves the given entries in the directory, and then rejects with `error`. */
function mockNativeCopy(textsByDocumentId: Record<string, string>, error?: Error): void {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async () => {
    for (const [documentId, text] of Object.entries(textsByDocumentId)) writeDocument(documentId, text);
    if (error) throw error;
  });
}

function writeDocument(documentId: string, text: string): void {
  new File(`${directory.uri}/${encodeURIComponent(documentId)}`).write(text);
}

function listTexts(): string[] {
  return directory.list().map(({ uri }) => new File(uri).textSync());
}

async function copyBackup() {
  const source = new File(Paths.cache, 'backup.json');
  source.write(BACKUP_TEXT);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return (await fileSystem.pickDirectory()).copyFile(source.uri);
}

afterEach(() => jest.restoreAllMocks());

describe('pickDirectory', () => {
  it.each([
    ['Android', 'ERR_PICKER_CANCELLED'],
    ['iOS', 'ERR_FILE_PICKING_CANCELLED'],
  ])('resolves to null on cancel on %s', async (_platform, code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createNativeError(code));

    expect(await fileSystem.pickDirectory()).toBeNull();
  });

  it('rejects while another picker is open', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(createNativeError('ERR_PICKING_IN_PROGRESS'));

    await expect(fileSystem.pickDirectory()).rejects.toMatchObject({ code: 'ERR_PICKING_IN_PROGRESS' });
  });
});

describe('copyFile into an iOS directory', () => {
  beforeEach(() => createDirectory('file:///mock/My%20Backups'));

  it('resolves to the copy', async () => {
    expect(await copyBackup()).toEqual({
      uri: 'file:///mock/My%20Backups/backup.json',
      name: 'backup.json',
      sizeBytes: 19,
    });
  });

  it('keeps an existing file with the same name', async () => {
    writeDocument('backup.json', 'earlier backup');

    await expect(copyBackup()).rejects.toThrow('already exists');

    expect(listTexts()).toEqual(['earlier backup']);
  });

  it('keeps a file that another app adds during a failed copy', async () => {
    mockNativeCopy({ 'photo.jpg': 'photo' }, DISK_FULL_ERROR);

    await expect(copyBackup()).rejects.toBe(DISK_FULL_ERROR);

    expect(listTexts()).toEqual(['photo']);
  });
});

describe('copyFile into an Android document tree', () => {
  beforeEach(() => createDirectory(DOCUMENTS_URI));

  it.each([
    ['primary:Documents/backup.json', 'primary%3ADocuments%2Fbackup.json'],
    ['1A2B-3C4D:backup.json', '1A2B-3C4D%3Abackup.json'],
    ['msf:42', 'msf%3A42'],
  ])('resolves to the copy with document ID %s', async (documentId, expectedSegment) => {
    mockNativeCopy({ [documentId]: BACKUP_TEXT });

    expect(await copyBackup()).toEqual({
      uri: `${DOCUMENTS_URI}/${expectedSegment}`,
      name: 'backup.json',
      sizeBytes: 19,
    });
  });

  it('ignores an earlier backup of the same size', async () => {
    writeDocument('msf:41', BACKUP_TEXT);
    mockNativeCopy({ 'msf:42': BACKUP_TEXT });

    expect((await copyBackup()).uri).toBe(`${DOCUMENTS_URI}/msf%3A42`);
  });

  it('ignores a file that another app adds during the copy', async () => {
    mockNativeCopy({ 'msf:41': 'photo', 'msf:42': BACKUP_TEXT });

    expect((await copyBackup()).uri).toBe(`${DOCUMENTS_URI}/msf%3A42`);
  });

  it('reports the listed size of a truncated copy', async () => {
    mockNativeCopy({ 'primary:Documents/backup.json': '{"for' });

    expect((await copyBackup()).sizeBytes).toBe(5);
  });

  it.each(['primary:Documents/backup.json', '1A2B-3C4D:backup.json'])(
    'deletes the partial file %s when the copy fails',
    async (documentId) => {
      mockNativeCopy({ [documentId]: '{"for' }, DISK_FULL_ERROR);

      await expect(copyBackup()).rejects.toBe(DISK_FULL_ERROR);

      expect(listTexts()).toEqual([]);
    },
  );

  it('rejects when the directory does not list the copy', async () => {
    mockNativeCopy({});

    await expect(copyBackup()).rejects.toThrow('does not list backup.json');
  });
});
