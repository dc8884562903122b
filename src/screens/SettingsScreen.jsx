import { KeyboardAvoidingView, Platform } from 'react-native';
import Banner from '../components/common/Banner';
import Card from '../components/common/Card';
import TabScreen from '../components/common/TabScreen';
import DataCard from '../components/settings/DataCard';
import HealthSyncCard from '../components/settings/HealthSyncCard';
import PrivacyPoints from '../components/settings/PrivacyPoints';
import RacketHandCard from '../components/settings/RacketHandCard';
import RemindersCard from '../components/settings/RemindersCard';
import WatchCard from '../components/settings/WatchCard';
import ZonesCard from '../components/settings/ZonesCard';
import { convertDayToDate } from '../domain/localDay';
import useBackup from '../hooks/useBackup';
import useDeleteAllData from '../hooks/useDeleteAllData';
import useHealthSync from '../hooks/useHealthSync';
import useOpenSystemSettings from '../hooks/useOpenSystemSettings';
import useProfile from '../hooks/useProfile';
import useReminders from '../hooks/useReminders';
import useReportedAction from '../hooks/useReportedAction';
import useStyles from '../hooks/useStyles';
import useToast from '../hooks/useToast';
import useToday from '../hooks/useToday';
import useWatchStatus from '../hooks/useWatchStatus';
import { createSettingsStyles } from '../styles/settings.styles';

const SettingsScreen = () => {
  const styles = useStyles(createSettingsStyles);
  const { showToast } = useToast();
  const { status, profile, updateProfile, reload: reloadProfile } = useProfile();
  const reminderState = useReminders();
  const healthSync = useHealthSync();
  const watchStatus = useWatchStatus();
  const backup = useBackup();
  const deleteAllData = useDeleteAllData();
  const currentYear = convertDayToDate(useToday()).year();

  const isProfileReady = status === 'ready';

  const handleProfileChange = useReportedAction(updateProfile);
  const handleHealthSyncChange = useReportedAction(healthSync.setEnabled);
  const handleRequestPermission = useReportedAction(reminderState.requestPermission);
  const handleOpenSystemSettings = useOpenSystemSettings();
  const handleReminderChange = useReportedAction(async (weekday, changes) => {
    const isAllowed = await reminderState.updateReminder(weekday, changes);
    if (!isAllowed) showToast('Reminders need permission to send notifications.');
  });

  return (
    // Edge-to-edge Android does not resize for the keyboard; on iOS the scroll view adjusts itself.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.fill}
    >
      <TabScreen title="Settings">
        {!isProfileReady && (
          <Banner
            title="Your profile could not be loaded"
            message="Health sync, racket hand and zones are unavailable until it loads. Nothing has been changed or deleted."
            action={{ label: 'Reload profile', onPress: reloadProfile }}
          />
        )}
        <WatchCard
          watchStatus={watchStatus}
          pronationFeedback={isProfileReady ? profile.pronationFeedback : null}
        />
        <RemindersCard
          status={reminderState.status}
          reminders={reminderState.reminders}
          permission={reminderState.permission}
          onChange={handleReminderChange}
          onRetry={reminderState.reload}
          onRequestPermission={handleRequestPermission}
          onOpenSystemSettings={handleOpenSystemSettings}
        />
        {isProfileReady && (
          <>
            <HealthSyncCard
              storeName={healthSync.storeName}
              isEnabled={healthSync.isEnabled}
              disabledReason={healthSync.disabledReason}
              failedCount={healthSync.failedCount}
              onChange={handleHealthSyncChange}
              onRetry={healthSync.retryWrites}
            />
            <RacketHandCard
              handedness={profile.handedness}
              onChangeHandedness={(handedness) => handleProfileChange({ handedness })}
            />
            <ZonesCard profile={profile} currentYear={currentYear} onChange={handleProfileChange} />
          </>
        )}
        <Card title="Privacy">
          <PrivacyPoints storeName={healthSync.storeName} />
        </Card>
        <DataCard
          storeName={healthSync.storeName}
          isBackupBusy={backup.isBusy}
          onExport={backup.exportBackup}
          onImport={backup.importBackup}
          onDeleteAll={deleteAllData}
        />
      </TabScreen>
    </KeyboardAvoidingView>
  );
};

export default SettingsScreen;
