/**
 * For tests: `sharedFiles` lists each `{ fileName, text }` that reached the share sheet, and
 * `pickedText` is the content of the file that the user picks; null cancels the picker.
 */
export const createFakeBackupFiles = ({ pickedText = null } = {}) => {
  const backupFiles = {
    sharedFiles: [],
    pickedText,
    hasCachedFile: false,
    shareFile: async (fileName, text) => {
      backupFiles.sharedFiles.push({ fileName, text });
      backupFiles.hasCachedFile = true;
    },
    pickFile: async (maxBytes) => {
      const text = backupFiles.pickedText;
      if (text === null) return null;
      return { text: text.length > maxBytes ? null : text };
    },
    removeExportedFiles: async () => {
      backupFiles.hasCachedFile = false;
    },
  };
  return backupFiles;
};
