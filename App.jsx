import { GestureHandlerRootView } from 'react-native-gesture-handler';
import AppErrorBoundary from './src/components/AppErrorBoundary';
import DialogHost from './src/components/common/DialogHost';
import PrivacyLinkDialog from './src/components/settings/PrivacyLinkDialog';
import ServicesContext from './src/context/Services.context';
import RootNavigator from './src/navigation/RootNavigator';
import HealthSyncProvider from './src/providers/HealthSyncProvider';
import ProfileProvider from './src/providers/ProfileProvider';
import RemindersProvider from './src/providers/RemindersProvider';
import SessionsProvider from './src/providers/SessionsProvider';
import ThemeProvider from './src/providers/ThemeProvider';
import ToastProvider from './src/providers/ToastProvider';

const App = ({ services }) => (
  <ServicesContext value={services}>
    <GestureHandlerRootView>
      <ThemeProvider>
        <AppErrorBoundary>
          <ToastProvider>
            <ProfileProvider>
              <SessionsProvider>
                <HealthSyncProvider>
                  <RemindersProvider>
                    <DialogHost>
                      <RootNavigator />
                      <PrivacyLinkDialog />
                    </DialogHost>
                  </RemindersProvider>
                </HealthSyncProvider>
              </SessionsProvider>
            </ProfileProvider>
          </ToastProvider>
        </AppErrorBoundary>
      </ThemeProvider>
    </GestureHandlerRootView>
  </ServicesContext>
);

export default App;
