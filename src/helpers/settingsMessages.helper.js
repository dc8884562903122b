import { Platform } from 'react-native';

const getWatchName = () => (Platform.OS === 'android' ? 'a Wear OS watch' : 'an Apple Watch');

/** Returns `{ title, message }` for the result of useWatchStatus. */
export const describeWatchStatus = ({ pairingStatus, isReachable }) => {
  switch (pairingStatus) {
    case 'notPaired':
      return {
        title: 'Watch not paired',
        message: `Pair ${getWatchName()} with this phone to record swings.`,
      };
    case 'appNotInstalled':
      return {
        title: 'Watch app not installed',
        message:
          Platform.OS === 'android'
            ? 'Install Featherturn from the Play Store on your watch.'
            : 'Install Featherturn from the Watch app on this iPhone.',
      };
    case 'paired':
      return isReachable
        ? { title: 'Watch connected', message: 'Sessions arrive as soon as you end them.' }
        : { title: 'Watch paired', message: 'Sessions arrive when it next connects.' };
    default:
      return { title: 'Looking for your watch', message: 'This takes a moment.' };
  }
};

/** `reason` is 'denied', 'revoked' or 'unavailable'. Returns `{ title, message }`. */
export const describeHealthSyncProblem = (reason, storeName) => {
  const isAndroid = Platform.OS === 'android';
  if (reason === 'unavailable') {
    return {
      title: `${storeName} is not available`,
      message: isAndroid
        ? `Install or update ${storeName} from the Play Store, then turn sync on again.`
        : 'This device does not support it. Your sessions stay in Featherturn.',
    };
  }
  const path = isAndroid
    ? `In ${storeName}, open App permissions, then Featherturn`
    : 'In the Health app, open your profile, then Apps, then Featherturn';
  return {
    title: `${storeName} access was ${reason === 'revoked' ? 'removed' : 'not allowed'}`,
    message: `${path}. Allow workouts, calories and heart rate, then turn sync on again.`,
  };
};

export const listPrivacyPoints = (storeName) => [
  {
    icon: 'account-off-outline',
    title: 'No account, no tracking',
    message: 'Featherturn has no server and never connects to the internet.',
  },
  {
    icon: 'cloud-off-outline',
    title: 'Stored on your devices',
    message: 'Sessions are left out of cloud backups. To move to a new phone, export a backup.',
  },
  {
    icon: 'heart-outline',
    title: `${storeName} is write-only`,
    message:
      'With health sync on, this app adds your workouts, calories and heart rate, and reads nothing back. The watch measures heart rate and calories only during a session.',
  },
  ...(Platform.OS === 'android'
    ? [
        {
          icon: 'bluetooth',
          title: 'Sent while your watch is nearby',
          message:
            'If Bluetooth drops as a session is sent, Wear OS may relay it through Google, end-to-end encrypted.',
        },
      ]
    : []),
];
