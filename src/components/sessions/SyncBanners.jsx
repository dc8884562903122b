import { formatCount } from '../../helpers/format.helper';
import Banner from '../common/Banner';

const PAIRING_BANNERS = {
  notPaired: {
    title: 'Watch not paired',
    message: 'Pair a watch with this phone to record swings.',
  },
  appNotInstalled: {
    title: 'Watch app not installed',
    message: 'Install Featherturn on your watch to record swings.',
  },
};

const SyncBanners = ({
  pairingStatus,
  isWaitingForData,
  hasImportFailed,
  hasSaveFailed,
  unreadableCount,
  onRetry,
  onDismissImportFailure,
}) => {
  const pairingBanner = PAIRING_BANNERS[pairingStatus];
  const retryAction = { label: 'Retry', onPress: onRetry };
  return (
    <>
      {hasSaveFailed && (
        <Banner
          tone="error"
          icon="content-save-alert-outline"
          title="A new session could not be saved"
          message="It is safe on your watch. Free some space on this phone, then retry."
          action={retryAction}
        />
      )}
      {hasImportFailed && (
        <Banner
          tone="error"
          title="A session could not be imported"
          message="Your watch keeps its copy. Update Featherturn on both devices."
          onDismiss={onDismissImportFailure}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          icon="file-alert-outline"
          title={`${formatCount(unreadableCount, 'session')} could not be read`}
          message="Nothing has been changed or deleted."
          action={retryAction}
        />
      )}
      {pairingBanner && <Banner icon="watch" {...pairingBanner} />}
      {isWaitingForData && (
        <Banner
          tone="info"
          icon="watch-import"
          title="Waiting for watch data"
          message="It arrives when you end a session."
        />
      )}
    </>
  );
};

export default SyncBanners;
