import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import ToastContext from '../context/Toast.context';
import useStyles from '../hooks/useStyles';
import useTabBarLayout from '../hooks/useTabBarLayout';
import { createCommonStyles } from '../styles/common.styles';

const ToastProvider = ({ children }) => {
  const styles = useStyles(createCommonStyles);
  const { clearance } = useTabBarLayout();
  const [toast, setToast] = useState(null);

  // The snackbar announces itself through a live region, which only Android has.
  useEffect(() => {
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  const contextValue = useMemo(
    () => ({
      showToast: (message, action) =>
        setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, action })),
    }),
    [],
  );

  return (
    <ToastContext value={contextValue}>
      {children}
      {toast && (
        // A new portal per toast restarts the timeout and places it above an open dialog.
        <Portal key={toast.id}>
          <Snackbar
            visible
            action={toast.action}
            duration={toast.action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
            style={styles.toast}
            wrapperStyle={{ paddingBottom: clearance }}
            onDismiss={() => setToast(null)}
          >
            {toast.message}
          </Snackbar>
        </Portal>
      )}
    </ToastContext>
  );
};

export default ToastProvider;
