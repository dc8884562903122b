import { describeHealthSyncProblem } from '../../helpers/settingsMessages.helper';
import useHealthSync from '../../hooks/useHealthSync';
import usePermissionStep from '../../hooks/usePermissionStep';
import useToast from '../../hooks/useToast';
import IconCaption from '../common/IconCaption';
import HealthIllustration from './HealthIllustration';
import StepLayout from './StepLayout';

const HealthStep = ({ onNext }) => {
  const { storeName, isEnabled, setEnabled } = useHealthSync();
  const { showToast } = useToast();
  const actions = usePermissionStep({
    isGranted: isEnabled,
    requestPermission: async () => {
      const writeStatus = await setEnabled(true);
      if (writeStatus === 'granted') return;
      showToast(
        `${describeHealthSyncProblem(writeStatus, storeName).title}, so health sync is off.`,
      );
    },
    onNext,
  });
  return (
    <StepLayout
      illustration={<HealthIllustration />}
      title="Log every workout"
      message={`Save each session to ${storeName} as a badminton workout, with calories and heart rate.`}
      {...actions}
    >
      <IconCaption
        icon="shield-lock-outline"
        text={`No account, no internet, no cloud backup. This app only writes to ${storeName} and reads nothing back.`}
      />
    </StepLayout>
  );
};

export default HealthStep;
