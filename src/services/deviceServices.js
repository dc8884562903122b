import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectionAsync } from 'expo-haptics';
import { Linking, Platform } from 'react-native';
import { createBackupFiles } from './backupFiles.service';
import { createCardExporter } from './cardExporter.service';
import { createHealthConnectStore } from './healthConnect.service';
import { createHealthKitStore } from './healthKit.service';
import { createNotifications } from './notifications.service';
import TimePicker from './TimePicker.service';
import { createWatchLink } from './watchLink.service';

export const createDeviceServices = () => ({
  keyValueStore: AsyncStorage,
  watchLink: createWatchLink(),
  healthStore: Platform.OS === 'ios' ? createHealthKitStore() : createHealthConnectStore(),
  notifications: createNotifications(),
  TimePicker,
  cardExporter: createCardExporter(),
  backupFiles: createBackupFiles(),
  systemSettings: { open: () => Linking.openSettings() },
  haptics: { playSelection: selectionAsync },
  logger: { logError: (message, error) => console.error(message, error) },
});
