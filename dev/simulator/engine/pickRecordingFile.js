import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Resolves to `{ name, text }`, or to null if the user cancels. */
export const pickRecordingFile = async () => {
  // Platforms disagree on the MIME type of CSV, so any file may be picked.
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const [{ name, uri, file: browserFile }] = assets;
  return { name, text: await (browserFile ?? new File(uri)).text() };
};
