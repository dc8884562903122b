import IconCaption from '../common/IconCaption';

const describeStatus = ({ isSynced, isEnabled, storeName }) => {
  if (isSynced) return { icon: 'check-circle', iconColor: 'accent', text: `Saved to ${storeName}` };
  if (isEnabled) {
    const text = `Not saved to ${storeName} yet. Featherturn tries again each time it opens.`;
    return { icon: 'clock-outline', iconColor: 'warning', text };
  }
  const text = `Not saved to ${storeName}. Health sync is off in Settings.`;
  return { icon: 'sync-off', iconColor: 'textMuted', text };
};

const HealthStatus = (syncState) => <IconCaption {...describeStatus(syncState)} />;

export default HealthStatus;
