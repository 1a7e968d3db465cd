import type { AppDependencies } from '@/context/DependenciesContext';
import type { FileInfo } from '@/device/types';
import { captureRef } from 'react-native-view-shot';

type Chunk = Uint8Array<ArrayBuffer>;

function pickBrowserFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function printHtml(html: string): void {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: 'print-frame', srcdoc: html, hidden: true });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
}

/**
 * Keeps files in memory, with the file name as the URI. Sharing or saving a file downloads it.
 * A browser writes a PDF only through its print dialog, so a PDF is kept as HTML and opens there.
 */
export function createFakeBrowserFiles(): Pick<AppDependencies, 'fileSystem' | 'sharing' | 'printer' | 'viewCapture'> {
  const chunksByUri = new Map<string, Chunk[]>();

  async function storeBlob(name: string, blob: Blob): Promise<FileInfo> {
    chunksByUri.set(name, [new Uint8Array(await blob.arrayBuffer())]);
    return { uri: name, name, sizeBytes: blob.size };
  }

  async function downloadFile(uri: string): Promise<FileInfo> {
    const blob = new Blob(chunksByUri.get(uri));
    Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: uri }).click();
    return { uri, name: uri, sizeBytes: blob.size };
  }

  async function printPdf(uri: string): Promise<void> {
    printHtml(await new Blob(chunksByUri.get(uri)).text());
  }

  return {
    fileSystem: {
      createExportFile(fileName) {
        const chunks: Chunk[] = [];
        return {
          uri: fileName,
          writeBytes: (bytes) => chunks.push(bytes),
          close: () => chunksByUri.set(fileName, chunks),
        };
      },
      async moveToExports(uri, fileName) {
        chunksByUri.set(fileName, chunksByUri.get(uri) ?? []).delete(uri);
        return fileName;
      },
      openFile(uri) {
        let unreadBytes = chunksByUri.get(uri)?.[0] ?? new Uint8Array();
        return {
          readBytes(maxByteCount) {
            const bytes = unreadBytes.subarray(0, maxByteCount);
            unreadBytes = unreadBytes.subarray(maxByteCount);
            return bytes;
          },
          close: () => undefined,
        };
      },
      deleteFile: (uri) => chunksByUri.delete(uri),
      clearCachedFiles: async () => chunksByUri.clear(),
      async pickFile() {
        const file = await pickBrowserFile();
        return file ? storeBlob(file.name, file) : null;
      },
      pickDirectory: async () => ({ copyFile: downloadFile }),
    },
    sharing: {
      async shareFile(uri, fileType) {
        await (fileType === 'pdf' ? printPdf(uri) : downloadFile(uri));
      },
    },
    printer: {
      async renderPdf({ html, widthPoints, heightPoints }) {
        const pageSize = `<style>@page { size: ${widthPoints}pt ${heightPoints}pt; }</style>`;
        return (await storeBlob('document.html', new Blob([html, pageSize]))).uri;
      },
      printPdf,
    },
    viewCapture: {
      async capturePng(viewRef) {
        const response = await fetch(await captureRef(viewRef, { result: 'data-uri' }));
        return (await storeBlob('capture.png', await response.blob())).uri;
      },
    },
  };
}
