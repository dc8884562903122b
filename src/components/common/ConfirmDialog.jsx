import AppDialog from './AppDialog';

/** Asks before a destructive action. */
const ConfirmDialog = ({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  ...dialogProps
}) => (
  <AppDialog
    {...dialogProps}
    actions={[
      { label: cancelLabel, variant: 'secondary', onPress: onCancel },
      { label: confirmLabel, variant: 'destructive', onPress: onConfirm },
    ]}
    onDismiss={onCancel}
  />
);

export default ConfirmDialog;
