import { Platform } from 'react-native';

export const SHARE_ICON = Platform.select({ android: 'share-variant', default: 'export-variant' });
