import { View } from 'react-native';
import Svg from 'react-native-svg';
import { describeWatchStatus } from '../../helpers/settingsMessages.helper';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import CaptionedText from '../common/CaptionedText';
import HeroCard from '../common/HeroCard';
import Icon from '../common/Icon';
import WatchArtwork from '../firstRun/WatchArtwork';

/** `pronationFeedback` is null if it is unknown. */
const WatchCard = ({ watchStatus, pronationFeedback }) => {
  const styles = useStyles(createSettingsStyles);
  const { title, message } = describeWatchStatus(watchStatus);
  const isPaired = watchStatus.pairingStatus === 'paired';
  return (
    <HeroCard>
      <View accessible style={styles.watchSummary}>
        <View aria-hidden style={styles.watchIllustration}>
          <Svg width="100%" height="100%" viewBox="-70 -100 140 200">
            <WatchArtwork isActive={isPaired} />
          </Svg>
        </View>
        <CaptionedText variant="subtitle" title={title} caption={message} />
      </View>
      {isPaired && pronationFeedback !== null && (
        <View accessible style={styles.watchFeedback}>
          <Icon
            name={pronationFeedback ? 'vibrate' : 'vibrate-off'}
            color={pronationFeedback ? 'accent' : 'textMuted'}
          />
          <CaptionedText
            title={`Pronation feedback is ${pronationFeedback ? 'on' : 'off'}`}
            caption="Change it on your watch."
          />
        </View>
      )}
    </HeroCard>
  );
};

export default WatchCard;
