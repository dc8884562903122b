/**
 * `permission` is the user's answer to the photo-library request. `failingMethod` names a method
 * that rejects. Both are properties that a test can change later.
 */
export const createFakeCardExporter = ({ permission = 'granted', failingMethod = null } = {}) => {
  const throwIfFailing = (methodName) => {
    if (exporter.failingMethod === methodName) throw new Error(`cardExporter.${methodName} failed`);
  };

  const exporter = {
    permission,
    failingMethod,
    captures: [],
    sharedUris: [],
    savedUris: [],
    captureView: async (view, sizePx) => {
      throwIfFailing('captureView');
      const uri = `file:///cache/card-${exporter.captures.length + 1}.png`;
      exporter.captures.push({ view, sizePx, uri });
      return uri;
    },
    shareImage: async (uri) => {
      throwIfFailing('shareImage');
      exporter.sharedUris.push(uri);
    },
    requestSavePermission: async () => exporter.permission,
    saveImage: async (uri) => {
      throwIfFailing('saveImage');
      exporter.savedUris.push(uri);
    },
  };
  return exporter;
};
