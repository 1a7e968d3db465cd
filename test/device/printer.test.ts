import { printAsync, printToFileAsync } from 'expo-print';
import { printer } from '@/device/printer';
import { createNativeError } from './createNativeError';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const DOCUMENT = { html: '<p>Report</p>', widthPoints: 595, heightPoints: 842, marginPoints: 36 };
const PDF_URI = 'file:///cache/Print/1.pdf';

beforeEach(() => {
  jest.mocked(printAsync).mockReset().mockResolvedValue();
  jest.mocked(printToFileAsync).mockReset().mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
});

describe('renderPdf', () => {
  it('resolves to the URI of the PDF', async () => {
    expect(await printer.renderPdf(DOCUMENT)).toBe('file:///cache/Print/1.pdf');
  });

  it.each([
    ['the HTML and page size', { html: '<p>Report</p>', width: 595, height: 842 }],
    ['the margins for iOS', { margins: { top: 36, right: 36, bottom: 36, left: 36 } }],
    ['a textZoom that overrides the Android font scale', { textZoom: 100 }],
  ])('passes %s', async (_description, expectedOptions) => {
    await printer.renderPdf(DOCUMENT);

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(expectedOptions));
  });

  it('rejects when the PDF cannot be written', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(createNativeError('ERR_PDF_WRITE'));

    await expect(printer.renderPdf(DOCUMENT)).rejects.toMatchObject({ code: 'ERR_PDF_WRITE' });
  });
});

describe('printPdf', () => {
  it('prints the file by its URI', async () => {
    await printer.printPdf(PDF_URI);

    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/Print/1.pdf' });
  });

  it('resolves when the iOS dialog is cancelled', async () => {
    jest.mocked(printAsync).mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

    await expect(printer.printPdf(PDF_URI)).resolves.toBeUndefined();
  });

  it.each([
    ['a failed job', createNativeError('ERR_PRINTING_JOB_FAILED')],
    ['an error without a code', new Error('Another print request is already in progress')],
  ])('rejects with %s', async (_description, error) => {
    jest.mocked(printAsync).mockRejectedValue(error);

    await expect(printer.printPdf(PDF_URI)).rejects.toBe(error);
  });
});
