import type { FileInfo } from '@/device/types';
import { AppError, runWithErrorCode } from '@/domain/errors';
import type { Dependencies } from './dependencies';
import type { ProgressInput } from './exportFiles';

const CHUNK_SIZE_BYTES = 256 * 1024;

/** Resolves to null when the picker is cancelled. A file over the limit is refused before it is read. */
export async function pickFileWithinLimit(
  { fileSystem }: Dependencies,
  limit: { sizeBytes: number; label: string },
): Promise<FileInfo | null> {
  const file = await runWithErrorCode('fileReadFailed', () => fileSystem.pickFile());
  if (file && file.sizeBytes > limit.sizeBytes) {
    throw new AppError('fileTooLarge', `sizeBytes is ${file.sizeBytes}, expected at most ${limit.sizeBytes}`, {
      limit: limit.label,
    });
  }
  return file;
}

export async function readFileChunks(
  { fileSystem, clock }: Dependencies,
  { file, onProgress }: ProgressInput & { file: FileInfo },
  onChunk: (bytes: Uint8Array) => unknown,
): Promise<void> {
  const handle = await runWithErrorCode('fileReadFailed', () => fileSystem.openFile(file.uri));
  const readChunk = (): Promise<Uint8Array> =>
    runWithErrorCode('fileReadFailed', () => handle.readBytes(CHUNK_SIZE_BYTES));
  let readByteCount = 0;
  try {
    for (let bytes = await readChunk(); bytes.length > 0; bytes = await readChunk()) {
      await onChunk(bytes);
      readByteCount += bytes.length;
      onProgress?.(readByteCount / file.sizeBytes);
      await clock.yieldToEventLoop();
    }
  } finally {
    handle.close();
  }
}
