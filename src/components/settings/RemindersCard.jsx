import { formatCount } from '../../helpers/format.helper';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import ReminderTimes from './ReminderTimes';
import WeekdayToggles from './WeekdayToggles';

const RemindersCard = ({
  status,
  reminders,
  permission,
  onChange,
  onRetry,
  onRequestPermission,
  onOpenSystemSettings,
}) => {
  const enabledReminders = reminders.filter((reminder) => reminder.enabled);
  const hasReminders = enabledReminders.length > 0;
  const isBlocked = permission === 'denied' || (permission === 'undetermined' && hasReminders);
  const isDisabled = isBlocked || status === 'loading';
  const permissionAction =
    permission === 'denied'
      ? { label: 'Open settings', onPress: onOpenSystemSettings }
      : { label: 'Allow notifications', onPress: onRequestPermission };

  if (status === 'error') {
    return (
      <Card title="Reminders">
        <Banner
          title="Your reminders could not be loaded"
          message="Nothing has been changed or deleted."
          action={{ label: 'Reload reminders', onPress: onRetry }}
        />
      </Card>
    );
  }

  return (
    <Card
      title="Reminders"
      accessory={
        <AppText variant="caption" color="textMuted">
          {hasReminders && !isBlocked
            ? `${formatCount(enabledReminders.length, 'day')} a week`
            : 'Off'}
        </AppText>
      }
    >
      {isBlocked && (
        <Banner
          icon="bell-off-outline"
          title="Notifications are off"
          message="Allow notifications for Featherturn to get training reminders."
          action={permissionAction}
        />
      )}
      <WeekdayToggles reminders={reminders} disabled={isDisabled} onChange={onChange} />
      {hasReminders && (
        <ReminderTimes reminders={enabledReminders} disabled={isDisabled} onChange={onChange} />
      )}
      {!hasReminders && !isBlocked && (
        <AppText variant="caption" color="textMuted">
          Tap the days that you train.
        </AppText>
      )}
    </Card>
  );
};

export default RemindersCard;
