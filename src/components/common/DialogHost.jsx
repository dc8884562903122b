import { createContext, useState } from 'react';
import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';

/** Provides the setter of the number of open dialogs. */
export const DialogCountContext = createContext(null);

/** Hides `children` from screen readers while a dialog is open, which Paper's portal does not do. */
const DialogHost = ({ children }) => {
  const styles = useStyles(createCommonStyles);
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </DialogCountContext>
  );
};

export default DialogHost;
