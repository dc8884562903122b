import {
  describeHealthSyncProblem,
  describeWatchStatus,
} from '../../helpers/settingsMessages.helper';
import useHealthSync from '../../hooks/useHealthSync';
import usePermissionStep from '../../hooks/usePermissionStep';
import useProfile from '../../hooks/useProfile';
import useReminders from '../../hooks/useReminders';
import useReportedAction from '../../hooks/useReportedAction';
import useToast from '../../hooks/useToast';
import useWatchStatus from '../../hooks/useWatchStatus';
import HandednessPicker from '../settings/HandednessPicker';
import HealthIllustration from './HealthIllustration';
import PronationIllustration from './PronationIllustration';
import RacketArmIllustration from './RacketArmIllustration';
import ReminderIllustration from './ReminderIllustration';
import StepLayout from './StepLayout';
import StepNote from './StepNote';
import TapIllustration from './TapIllustration';

const PronationStep = ({ onNext }) => (
  <StepLayout
    illustration={<PronationIllustration />}
    title="Power is in the turn"
    message="Just before you hit a forehand, your forearm turns inward and whips the racket through. That turn is pronation, and Featherturn helps you train it."
    action={{ label: 'Get started', onPress: onNext }}
  />
);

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
      <StepNote
        icon={isPaired ? 'check-circle' : 'watch'}
        iconColor={isPaired ? 'accent' : 'warning'}
        text={isPaired ? title : `${title}. ${message}`}
      />
    </StepLayout>
  );
};

const HandednessStep = ({ onNext }) => {
  const { profile, updateProfile } = useProfile();
  const saveHandedness = useReportedAction((handedness) => updateProfile({ handedness }));
  return (
    <StepLayout
      illustration={<RacketArmIllustration handedness={profile.handedness} />}
      title="Wear it on your racket arm"
      message="The watch can only feel the arm that swings. Which hand do you play with?"
      action={{ label: 'Continue', onPress: onNext }}
    >
      <HandednessPicker handedness={profile.handedness} onChange={saveHandedness} />
    </StepLayout>
  );
};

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
      <StepNote
        icon="shield-lock-outline"
        text={`No account, no internet, no cloud backup. This app only writes to ${storeName} and reads nothing back.`}
      />
    </StepLayout>
  );
};

const NotificationsStep = ({ onNext }) => {
  const { permission, requestPermission } = useReminders();
  const actions = usePermissionStep({
    isGranted: permission === 'granted',
    requestPermission,
    onNext,
  });
  return (
    <StepLayout
      illustration={<ReminderIllustration />}
      title="Make it a habit"
      message="Allow notifications, then choose your days and times in Settings. You only get the reminders that you set."
      {...actions}
    />
  );
};

export const FIRST_RUN_STEPS = [
  PronationStep,
  TapStep,
  HandednessStep,
  HealthStep,
  NotificationsStep,
];
