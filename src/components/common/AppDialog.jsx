import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';
import AppText from './AppText';
import Button from './Button';

/**
 * `actions` is a list of Button props. The dialog renders in a portal, so `children` can read the
 * theme but not the contexts of the screen that opened it.
 */
const AppDialog = ({ isVisible, title, message, actions, onDismiss, children }) => {
  const styles = useStyles(createCommonStyles);
  return (
    <Portal>
      <Dialog visible={isVisible} style={styles.dialog} onDismiss={onDismiss}>
        <ScrollView
          role="dialog"
          aria-label={title}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.dialogScroll}
          contentContainerStyle={styles.dialogContent}
        >
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          {message && <AppText color="textMuted">{message}</AppText>}
          {children}
          <View style={styles.dialogActions}>
            {actions.map((action) => (
              <Button key={action.label} style={styles.dialogAction} {...action} />
            ))}
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
};

export default AppDialog;
