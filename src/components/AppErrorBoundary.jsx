import { hide as hideSplashScreen } from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import useServices from '../hooks/useServices';
import useStyles from '../hooks/useStyles';
import { createCommonStyles } from '../styles/common.styles';
import ErrorState from './common/ErrorState';

const AppErrorBoundary = ({ children }) => {
  const { logger } = useServices();
  const styles = useStyles(createCommonStyles);

  const handleError = (error) => {
    logger.logError('Rendering failed', error);
    hideSplashScreen();
  };

  const renderFallback = ({ resetErrorBoundary }) => (
    <ScrollView style={styles.screen} contentContainerStyle={styles.screenContent}>
      <ErrorState
        title="Something went wrong"
        message="Your sessions are still on this phone."
        onRetry={resetErrorBoundary}
      />
    </ScrollView>
  );

  return (
    <ErrorBoundary fallbackRender={renderFallback} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
};

export default AppErrorBoundary;
