import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import Icon from '../../../src/components/common/Icon';
import { watchStyles as styles } from '../styles/watch.styles';

const NOTICES = {
  permissionDenied: { icon: 'lock', text: 'Allow motion access in Settings to count swings.' },
  startFailed: { icon: 'alert', text: 'The workout could not start.\nTry again.' },
  workoutInterrupted: { icon: 'alert', text: 'Workout interrupted.\nResume to carry on.' },
  recovered: { icon: 'restore', text: 'Session recovered.' },
  storageFull: { icon: 'alert', text: 'Watch storage is full. A session is not saved yet.' },
};

const WatchNotice = ({ notice }) => (
  <View role="alert" style={styles.notice}>
    <Icon name={NOTICES[notice].icon} size={16} color="warning" />
    <AppText variant="footnoteStrong" color="warning" style={styles.fill}>
      {NOTICES[notice].text}
    </AppText>
  </View>
);

export default WatchNotice;
