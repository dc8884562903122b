import { describeWatchStatus } from '../../helpers/settingsMessages.helper';
import useWatchStatus from '../../hooks/useWatchStatus';
import IconCaption from '../common/IconCaption';
import StepLayout from './StepLayout';
import TapIllustration from './TapIllustration';

const TapStep = ({ onNext }) => {
  const watchStatus = useWatchStatus();
  const { title, message } = describeWatchStatus(watchStatus);
  const isPaired = watchStatus.pairingStatus === 'paired';
  return (
    <StepLayout
      illustration={<TapIllustration />}
      title="Feel every good one"
      message="You need a paired watch. It taps your wrist on every forehand that you pronate well. No tap? Turn faster on the next one."
      action={{ label: 'Continue', onPress: onNext }}
    >
      <IconCaption
        icon={isPaired ? 'check-circle' : 'watch'}
        iconColor={isPaired ? 'accent' : 'warning'}
        text={isPaired ? title : `${title}. ${message}`}
      />
    </StepLayout>
  );
};

export default TapStep;
