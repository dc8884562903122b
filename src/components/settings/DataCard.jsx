import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createSettingsStyles } from '../../styles/settings.styles';
import Card from '../common/Card';
import ConfirmDialog from '../common/ConfirmDialog';
import SettingRow from './SettingRow';

const DataCard = ({ storeName, isBackupBusy, onExport, onImport, onDeleteAll }) => {
  const styles = useStyles(createSettingsStyles);
  const { colors } = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const isBusy = isBackupBusy || isDeleting;

  const handleConfirm = async () => {
    setIsConfirming(false);
    setIsDeleting(true);
    await onDeleteAll();
    setIsDeleting(false);
  };

  return (
    <Card
      title="Your data"
      accessory={isBusy && <ActivityIndicator aria-label="Working" color={colors.accent} />}
    >
      <SettingRow
        icon="tray-arrow-up"
        title="Export backup"
        caption="Save everything to one file"
        disabled={isBusy}
        onPress={onExport}
      />
      <SettingRow
        icon="tray-arrow-down"
        title="Import backup"
        caption="Restore sessions and settings from a file"
        disabled={isBusy}
        onPress={onImport}
      />
      <View style={styles.divider} />
      <SettingRow
        icon="trash-can-outline"
        title="Delete all data"
        caption="Sessions, profile and reminders"
        color="destructive"
        disabled={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete all data?"
        message={`This deletes every session and your profile from this phone, and cancels your reminders. It cannot be undone. ${storeName} keeps its copies of your workouts.`}
        confirmLabel="Delete all"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
};

export default DataCard;
