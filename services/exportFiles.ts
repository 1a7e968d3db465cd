import type { FileType } from '@/device/types';
import { runWithErrorCode } from '@/domain/errors';
import type { Dependencies } from './dependencies';

interface RenderedFile {
  /** The file name without its extension. */
  baseName: string;
  fileType: FileType;
  /** Resolves to the URI of a temporary file. */
  renderFile(): Promise<string>;
}

export async function shareRenderedFile(
  { fileSystem, sharing }: Dependencies,
  { baseName, fileType, renderFile }: RenderedFile,
): Promise<void> {
  const uri = await runWithErrorCode('fileWriteFailed', async () =>
    fileSystem.moveToExports(await renderFile(), `${baseName}.${fileType}`),
  );
  await runWithErrorCode('shareFailed', () => sharing.shareFile(uri, fileType));
}
