import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { fileSystem } from '@/device/fileSystem';
import { createNativeError } from './createNativeError';

// jest-expo runs expo-file-system on the in-memory native module that the library ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function writeCacheFile(path: string, text: string): File {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

function writeExportFile(name: string, chunks: string[]): File {
  const file = fileSystem.createExportFile(name);
  for (const chunk of chunks) file.writeBytes(new TextEncoder().encode(chunk));
  file.close();
  return new File(file.uri);
}

afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

describe('createExportFile', () => {
  it('creates the file in the export directory', () => {
    expect(writeExportFile('report.csv', []).uri).toBe('file:///mock/cache/exports/report.csv');
  });

  it('writes chunks in order', () => {
    expect(writeExportFile('report.csv', ['site,', '', 'plate']).textSync()).toBe('site,plate');
  });

  it('keeps no byte of a longer export with the same name', () => {
    writeExportFile('report.csv', ['site,plate']);

    expect(writeExportFile('report.csv', ['fee']).textSync()).toBe('fee');
  });

  it('releases the handle on close', () => {
    const file = fileSystem.createExportFile('report.csv');

    file.close();

    expect(() => file.writeBytes(Uint8Array.of(1))).toThrow('closed');
  });
});

describe('moveToExports', () => {
  it('resolves to a percent-encoded URI in the export directory', async () => {
    const { uri } = writeCacheFile('Print/1.pdf', 'report');

    expect(await fileSystem.moveToExports(uri, 'café.pdf')).toBe('file:///mock/cache/exports/caf%C3%A9.pdf');
  });

  it('removes the temporary file', async () => {
    const temporaryFile = writeCacheFile('Print/1.pdf', 'ticket');

    await fileSystem.moveToExports(temporaryFile.uri, 'ticket.pdf');

    expect(temporaryFile.exists).toBe(false);
  });

  it('replaces an export with the same name', async () => {
    const exportFile = writeExportFile('ticket.pdf', ['first']);

    await fileSystem.moveToExports(writeCacheFile('Print/2.pdf', 'second').uri, 'ticket.pdf');

    expect(exportFile.textSync()).toBe('second');
  });

  it('rejects when the temporary file is missing', async () => {
    await expect(fileSystem.moveToExports('file:///mock/cache/1.pdf', 'ticket.pdf')).rejects.toThrow('does not exist');
  });
});

describe('openFile', () => {
  it('returns a short chunk and then an empty one at the end of the file', () => {
    const file = fileSystem.openFile(writeCacheFile('picked.csv', 'abc').uri);

    expect(Array.from({ length: 3 }, () => [...file.readBytes(2)])).toEqual([[97, 98], [99], []]);
  });

  it('throws when the file is missing', () => {
    expect(() => fileSystem.openFile('file:///mock/cache/picked.csv')).toThrow('does not exist');
  });
});

describe('deleteFile', () => {
  it('deletes the file at the URI', () => {
    const file = writeCacheFile('backup.json', '{}');

    fileSystem.deleteFile(file.uri);

    expect(file.exists).toBe(false);
  });
});

describe('clearCachedFiles', () => {
  it.each(['exports', 'Print', 'DocumentPicker'])('deletes the files in %s', async (directoryName) => {
    const file = writeCacheFile(`${directoryName}/records`, 'B 1234 XY');

    await fileSystem.clearCachedFiles();

    expect(file.exists).toBe(false);
  });

  it('keeps the cached files of other libraries', async () => {
    const fontFile = writeCacheFile('ExponentAsset-1.ttf', 'font');

    await fileSystem.clearCachedFiles();

    expect(fontFile.exists).toBe(true);
  });
});

describe('pickFile', () => {
  it('resolves to the cached copy and its size when the provider reports no size', async () => {
    const { uri } = writeCacheFile('DocumentPicker/1.csv', 'plate');
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'parked.csv', lastModified: 0 }] });

    expect(await fileSystem.pickFile()).toEqual({
      uri: 'file:///mock/cache/DocumentPicker/1.csv',
      name: 'parked.csv',
      sizeBytes: 5,
    });
  });

  it('requests a cached copy of any file type', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await fileSystem.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('resolves to null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileSystem.pickFile()).toBeNull();
  });

  it('rejects while another picker is open', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(createNativeError('ERR_PICKING_IN_PROGRESS'));

    await expect(fileSystem.pickFile()).rejects.toMatchObject({ code: 'ERR_PICKING_IN_PROGRESS' });
  });
});
