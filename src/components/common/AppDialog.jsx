import { use, useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import useStyles from '../../hooks/useStyles';
import { createDialogStyles } from '../../styles/dialog.styles';
import AppText from './AppText';
import Button from './Button';
import { DialogCountContext } from './DialogHost';

const MIN_VERTICAL_MARGIN = 16;

/**
 * `actions` is a list of Button props. The dialog renders in a portal, so `children` can read the
 * theme but not the contexts of the screen that opened it.
 */
const AppDialog = ({ isVisible, title, message, actions, onDismiss, children }) => {
  const styles = useStyles(createDialogStyles);
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const setDialogCount = use(DialogCountContext);

  useEffect(() => {
    if (!isVisible) return undefined;
    Keyboard.dismiss();
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [isVisible, setDialogCount]);

  // On iOS, Paper applies a percentage to an inner layer whose parent has no height.
  const maxHeight = frame.height - insets.top - insets.bottom - 2 * MIN_VERTICAL_MARGIN;

  return (
    <Portal>
      <Dialog visible={isVisible} style={styles.dialog} onDismiss={onDismiss}>
        <View role="dialog" aria-label={title} style={[styles.body, { maxHeight }]}>
          <ScrollView
            bounces={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            {message && <AppText color="textMuted">{message}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} style={styles.action} {...action} />
            ))}
          </View>
        </View>
      </Dialog>
    </Portal>
  );
};

export default AppDialog;
