import { getDocumentAsync } from 'expo-document-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { File, resetFileSystem, storedFiles, UploadType } from '@/testing/fakeFileSystem';

import { nativeDocumentPicker } from '../nativeDocumentPicker';
import { nativeFileStore } from '../nativeFileStore';
import { nativeFileUploader } from '../nativeFileUploader';
import { nativePrinter } from '../nativePrinter';
import { nativeShareSheet } from '../nativeShareSheet';

jest.mock('expo-file-system', () => jest.requireActual('@/testing/fakeFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = Buffer.from('content');
const listStoredUris = () => [...storedFiles.keys()];

beforeEach(resetFileSystem);

describe('nativeFileStore', () => {
  test('keeps temporary files in the cache and other files in the document directory', async () => {
    await nativeFileStore.writeFile('photos/full/a.jpg', CONTENT);
    await nativeFileStore.writeFile('temporary/a.csv', CONTENT);

    expect(listStoredUris()).toEqual([
      'file:///documents/photos/full/a.jpg',
      'file:///cache/temporary/a.csv',
    ]);
  });

  test('shows a streamed file only after its commit', async () => {
    const writer = nativeFileStore.openWriter('backups/a.zip');
    writer.write(CONTENT);
    writer.write(CONTENT);
    expect(nativeFileStore.getUri('backups/a.zip')).toBeUndefined();

    await writer.commit();

    expect(nativeFileStore.getByteCount('backups/a.zip')).toBe(2 * CONTENT.length);
  });

  test('keeps the previous content and no partial file when a write is aborted', async () => {
    await nativeFileStore.writeFile('backups/a.zip', CONTENT);
    const writer = nativeFileStore.openWriter('backups/a.zip');
    writer.write(Buffer.from('partial'));

    writer.abort();

    expect([...storedFiles.values()]).toEqual([CONTENT]);
  });

  test('copies a file over an existing one', async () => {
    await nativeFileStore.writeFile('photos/a.jpg', CONTENT);
    await nativeFileStore.writeFile('photos/b.jpg', Buffer.from('previous'));

    await nativeFileStore.copyFile('photos/a.jpg', 'photos/b.jpg');

    expect([...storedFiles.values()]).toEqual([CONTENT, CONTENT]);
  });

  test('lists files without subdirectories', async () => {
    await nativeFileStore.writeFile('photos/a.jpg', CONTENT);
    await nativeFileStore.writeFile('photos/full/b.jpg', CONTENT);

    expect(nativeFileStore.listFileNames('photos')).toEqual(['a.jpg']);
  });

  test('accepts missing paths when listing and deleting', async () => {
    expect(nativeFileStore.listFileNames('missing')).toEqual([]);
    await expect(nativeFileStore.deleteFile('missing/a.jpg')).resolves.toBeUndefined();
    await expect(nativeFileStore.deleteDirectory('missing')).resolves.toBeUndefined();
  });
});

describe('nativeDocumentPicker', () => {
  test('reads a file of several chunks whose size the provider omits', async () => {
    const content = Buffer.alloc(20 * 1024 * 1024, 'abc');
    storedFiles.set('file:///cache/picked.zip', content);
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ name: 'backup.zip', uri: 'file:///cache/picked.zip', lastModified: 0 }],
    });
    const reportProgress = jest.fn();

    const document = (await nativeDocumentPicker.pickDocument())!;

    expect(document).toMatchObject({ name: 'backup.zip', byteCount: content.length });
    expect(content.equals(await document.readBytes(reportProgress))).toBe(true);
    expect(reportProgress.mock.calls).toEqual([[0], [0.4], [0.8]]);
  });

  test('resolves to undefined when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeDocumentPicker.pickDocument()).toBeUndefined();
  });
});

describe('nativePrinter', () => {
  const A4_JOB = { html: '<p>B-14</p>', pageSize: { widthPt: 595.28, heightPt: 841.89 } };
  const PDF_URI = 'file:///cache/Print/rendered.pdf';

  beforeEach(() => {
    storedFiles.set(PDF_URI, CONTENT);
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
  });

  test('prints a PDF with an integer page size and no font scaling', async () => {
    await nativePrinter.printHtml(A4_JOB);

    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
    );
    expect(printAsync).toHaveBeenLastCalledWith({ uri: 'file:///cache/temporary/Stowmap.pdf' });
  });

  test('resolves when the user cancels on iOS', async () => {
    jest
      .mocked(printAsync)
      .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(nativePrinter.printHtml(A4_JOB)).resolves.toBeUndefined();
  });

  test('rejects when printing fails', async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(new Error('Printer is not available'));

    await expect(nativePrinter.printHtml(A4_JOB)).rejects.toThrow('not available');
  });

  test('writes a PDF that the share sheet offers under its name', async () => {
    await nativePrinter.writePdf(A4_JOB, 'temporary/labels.pdf');
    await nativeShareSheet.shareFile({ path: 'temporary/labels.pdf', mimeType: 'application/pdf' });

    const expectedUri = 'file:///cache/temporary/labels.pdf';
    expect(listStoredUris()).toEqual([expectedUri]);
    expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'application/pdf' });
  });
});

test('nativeFileUploader sends a cancellable multipart request in the foreground', async () => {
  await nativeFileStore.writeFile('photos/a.jpg', CONTENT);
  const upload = jest.spyOn(File.prototype, 'upload');
  const url = 'https://api.stowmap.test/photos/a';
  const options = {
    headers: { Authorization: 'Bearer token' },
    fieldName: 'file',
    mimeType: 'image/jpeg',
    signal: new AbortController().signal,
  };

  await nativeFileUploader.uploadFile({ url, method: 'PUT', path: 'photos/a.jpg', ...options });

  expect(upload).toHaveBeenCalledWith(url, {
    ...options,
    httpMethod: 'PUT',
    uploadType: UploadType.MULTIPART,
    sessionType: 'foreground',
  });
});
