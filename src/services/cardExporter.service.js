import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const IS_WRITE_ONLY = true;
const READABLE_MEDIA_TYPES = [];

/** view-shot reads `width` and `height` as points on iOS and as pixels on Android. */
const convertToCaptureLength = (lengthPx) =>
  Platform.OS === 'ios' ? Math.ceil(lengthPx / PixelRatio.get()) : lengthPx;

/** view-shot returns a file URI on Android and a bare path on iOS. */
const convertToFileUri = (location) => (location.startsWith('/') ? `file://${location}` : location);

export const createCardExporter = () => ({
  /** Renders `view` to a temporary PNG of `width` by `height` pixels and returns its URI. */
  captureView: async (view, { width, height }) => {
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: convertToCaptureLength(width),
      height: convertToCaptureLength(height),
    });
    return convertToFileUri(location);
  },

  shareImage: (uri) =>
    shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: 'Share card' }),

  /** Asks for add-only access to the photo library. Returns "granted" or "denied". */
  requestSavePermission: async () => {
    const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, READABLE_MEDIA_TYPES);
    return granted ? 'granted' : 'denied';
  },

  saveImage: async (uri) => {
    await Asset.create(uri);
  },
});
