import usePermissionStep from '../../hooks/usePermissionStep';
import useReminders from '../../hooks/useReminders';
import ReminderIllustration from './ReminderIllustration';
import StepLayout from './StepLayout';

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

export default NotificationsStep;
