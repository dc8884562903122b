import { useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../src/components/common/AppText';
import Icon from '../../src/components/common/Icon';
import IconButton from '../../src/components/common/IconButton';
import Touchable from '../../src/components/common/Touchable';
import useStyles from '../../src/hooks/useStyles';
import SimulatorPanel from '../simulator/SimulatorPanel';
import { createPageStyles } from './page.styles';

/** The simulator behind a handle at the screen's edge. The watch keeps running while it is closed. */
const SimulatorSheet = ({ simulator }) => {
  const styles = useStyles(createPageStyles);
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = () => setIsOpen(false);

  return (
    <>
      <Touchable aria-label="Open simulator" style={styles.handle} onPress={() => setIsOpen(true)}>
        <View style={styles.handleTab}>
          <Icon name="watch" size={12} color="accent" />
        </View>
      </Touchable>
      {isOpen && (
        <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={handleClose}>
          <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <View style={styles.sheetBar}>
              <AppText role="heading" variant="subtitle">
                Watch simulator
              </AppText>
              <IconButton icon="close" label="Close simulator" onPress={handleClose} />
            </View>
            <ScrollView contentContainerStyle={styles.sheetContent}>
              <SimulatorPanel simulator={simulator} />
            </ScrollView>
          </View>
        </Modal>
      )}
    </>
  );
};

export default SimulatorSheet;
