import { captureRef } from 'react-native-view-shot';

const FILE_NAME = 'featherturn-card.png';

/** view-shot's web renderer misplaces the content of a scaled preview, so it captures a copy. */
const captureView = async (view, { width, height }) => {
  const copy = view.cloneNode(true);
  copy.style.transform = `scale(${width / view.offsetWidth})`;
  copy.style.transformOrigin = 'top left';
  const container = document.createElement('div');
  container.style.cssText = `position: fixed; top: 0; left: ${-width}px; width: ${width}px; height: ${height}px`;
  container.append(copy);
  document.body.append(container);
  try {
    return await captureRef(container, { format: 'png', result: 'data-uri', width, height });
  } finally {
    container.remove();
  }
};

const downloadImage = async (uri) => {
  const link = document.createElement('a');
  link.href = uri;
  link.download = FILE_NAME;
  link.click();
};

/** A browser has no share sheet or photo library, so both actions download the PNG. */
export const createBrowserCardExporter = ({ permission = 'granted' } = {}) => ({
  captureView,
  shareImage: downloadImage,
  requestSavePermission: async () => permission,
  saveImage: downloadImage,
});
