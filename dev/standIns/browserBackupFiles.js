const downloadFile = async (fileName, text) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};

const openFileChooser = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

const pickFile = async (maxBytes) => {
  const file = await openFileChooser();
  if (file === null) return null;
  return { text: file.size > maxBytes ? null : await file.text() };
};

/** A download stands in for the share sheet, so no copy is cached. */
export const createBrowserBackupFiles = () => ({
  shareFile: downloadFile,
  pickFile,
  removeExportedFiles: async () => {},
});
