import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import useServices from '../../hooks/useServices';
import AppDialog from '../common/AppDialog';
import PrivacyPoints from './PrivacyPoints';

// modules/health-rationale opens this URL for the privacy policy link in Health Connect.
const PRIVACY_URL = 'featherturn://privacy';

/** Shows the privacy explanation over any screen when the app is opened with PRIVACY_URL. */
const PrivacyLinkDialog = () => {
  const { healthStore, logger } = useServices();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const handleUrl = (url) => {
      if (url === PRIVACY_URL) setIsVisible(true);
    };
    Linking.getInitialURL().then(handleUrl, (error) =>
      logger.logError('Reading the initial URL failed', error),
    );
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [logger]);

  const handleClose = () => setIsVisible(false);

  if (!isVisible) return null;
  return (
    <AppDialog
      isVisible
      title="Your privacy"
      actions={[{ label: 'Done', onPress: handleClose }]}
      onDismiss={handleClose}
    >
      <PrivacyPoints storeName={healthStore.name} />
    </AppDialog>
  );
};

export default PrivacyLinkDialog;
