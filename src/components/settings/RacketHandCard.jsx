import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import AppText from '../common/AppText';
import Card from '../common/Card';
import HandednessPicker from './HandednessPicker';
import SettingRow from './SettingRow';

const RacketHandCard = ({ handedness, onChangeHandedness }) => {
  const styles = useStyles(createSettingsStyles);
  return (
    <Card title="Racket hand">
      <HandednessPicker handedness={handedness} onChange={onChangeHandedness} />
      <AppText variant="caption" color="textMuted">
        Wear your watch on your {handedness} wrist.
      </AppText>
      <View style={styles.divider} />
      <SettingRow
        icon="speedometer"
        title="Speed in km/h"
        caption="An estimate of racket speed from your wrist, not the speed of the shuttle."
      />
    </Card>
  );
};

export default RacketHandCard;
