import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const SHARING_OPTIONS = {
  mimeType: 'application/json',
  UTI: 'public.json',
  dialogTitle: 'Save your Featherturn backup',
};

// Android providers and messengers report a JSON file under any of these types.
const PICKER_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

const getExportDirectory = () => new Directory(Paths.cache, 'backups');

const removeExportedFiles = async () => {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
};

/**
 * On Android the receiving app may still read the file after `shareAsync` resolves, so the file
 * stays until the next call of `removeExportedFiles`.
 */
const shareFile = async (fileName, text) => {
  await removeExportedFiles();
  const directory = getExportDirectory();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, SHARING_OPTIONS);
};

/** Resolves to `{ text }`, or to null if the user cancelled. `text` is null above `maxBytes`. */
const pickFile = async (maxBytes) => {
  const result = await getDocumentAsync({ type: PICKER_MIME_TYPES, copyToCacheDirectory: true });
  if (result.canceled) return null;
  const cachedCopy = new File(result.assets[0].uri);
  try {
    return { text: cachedCopy.size > maxBytes ? null : await cachedCopy.text() };
  } finally {
    cachedCopy.delete();
  }
};

export const createBackupFiles = () => ({ shareFile, pickFile, removeExportedFiles });
