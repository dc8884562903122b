import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { createBackupFiles } from '../../src/services/backupFiles.service';

/** Texts by URI; a directory has the value null. */
const mockEntries = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// Like the native classes, `create` throws for an existing path and `delete` for a missing one.
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockEntries.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      mockEntries.set(this.uri, null);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of mockEntries.keys()) if (uri.startsWith(this.uri)) mockEntries.delete(uri);
    }
  }
  class File extends Entry {
    get size() {
      return mockEntries.get(this.uri).length;
    }
    write(text) {
      mockEntries.set(this.uri, text);
    }
    async text() {
      return mockEntries.get(this.uri);
    }
  }
  return { Directory: Entry, File, Paths: { cache: new Entry('file:///cache') } };
});

const PICKED_URI = 'file:///cache/DocumentPicker/copy.json';

const backupFiles = createBackupFiles();

const preparePickedFile = (text) => {
  mockEntries.set(PICKED_URI, text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI }] });
};

afterEach(() => {
  mockEntries.clear();
  jest.resetAllMocks();
});

describe('shareFile', () => {
  it('writes the file to the cache and shares it as JSON', async () => {
    await backupFiles.shareFile('a.json', '{}');

    expect(mockEntries.get('file:///cache/backups/a.json')).toBe('{}');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/backups/a.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
      dialogTitle: 'Save your Featherturn backup',
    });
  });

  it('removes the previous export', async () => {
    await backupFiles.shareFile('a.json', '{}');
    await backupFiles.shareFile('b.json', '{}');

    expect([...mockEntries.keys()]).toEqual([
      'file:///cache/backups',
      'file:///cache/backups/b.json',
    ]);
  });
});

describe('removeExportedFiles', () => {
  it('removes an exported file and can be repeated', async () => {
    await backupFiles.shareFile('a.json', '{}');
    await backupFiles.removeExportedFiles();
    await backupFiles.removeExportedFiles();

    expect(mockEntries.size).toBe(0);
  });
});

describe('pickFile', () => {
  it('asks for a cached copy of a JSON file', async () => {
    preparePickedFile('{}');
    await backupFiles.pickFile(2);

    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: ['application/json', 'application/octet-stream', 'text/plain'],
      copyToCacheDirectory: true,
    });
  });

  it.each([
    ['the text of a file at the size limit', '{}', '{}'],
    ['no text for a larger file', '{ }', null],
  ])('returns %s and removes the cached copy', async (_, text, expectedText) => {
    preparePickedFile(text);

    expect(await backupFiles.pickFile(2)).toEqual({ text: expectedText });
    expect(mockEntries.size).toBe(0);
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await backupFiles.pickFile(2)).toBeNull();
  });
});
