import type { FileInfo, FileType } from '@/device/types';
import { runWithErrorCode, toAppError } from '@/domain/errors';
import type { Dependencies } from './dependencies';

export interface ProgressInput {
  /** Receives the completed fraction of long work, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface RenderedFile {
  /** The file name without its extension. */
  baseName: string;
  fileType: FileType;
  /** Resolves to the URI of a temporary file. */
  renderFile(): Promise<string>;
}

export function openShareSheet({ sharing }: Dependencies, uri: string, fileType: FileType): Promise<void> {
  return runWithErrorCode('shareFailed', () => sharing.shareFile(uri, fileType));
}

/** Resolves to the file's URI under its readable name, which the share sheet and the print dialog show. */
export function exportRenderedFile(
  { fileSystem }: Dependencies,
  { baseName, fileType, renderFile }: RenderedFile,
): Promise<string> {
  return runWithErrorCode('fileWriteFailed', async () =>
    fileSystem.moveToExports(await renderFile(), `${baseName}.${fileType}`),
  );
}

export async function shareRenderedFile(dependencies: Dependencies, file: RenderedFile): Promise<void> {
  await openShareSheet(dependencies, await exportRenderedFile(dependencies, file), file.fileType);
}

/** Streams text into a new export file. If `writeContent` fails, the partial file is deleted. */
export function writeExportFile(
  { fileSystem }: Dependencies,
  name: string,
  writeContent: (writeText: (text: string) => void) => Promise<void>,
): Promise<FileInfo> {
  return runWithErrorCode('fileWriteFailed', async () => {
    const file = fileSystem.createExportFile(name);
    const encoder = new TextEncoder();
    let sizeBytes = 0;

    function writeText(text: string): void {
      const bytes = encoder.encode(text);
      try {
        file.writeBytes(bytes);
      } catch (error) {
        // Set the code here, because an enclosing transaction would report a database failure.
        throw toAppError(error, 'fileWriteFailed');
      }
      sizeBytes += bytes.length;
    }

    try {
      await writeContent(writeText).finally(() => file.close());
    } catch (error) {
      fileSystem.deleteFile(file.uri);
      throw error;
    }
    return { uri: file.uri, name, sizeBytes };
  });
}
