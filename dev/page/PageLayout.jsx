import { Platform, useWindowDimensions, View } from 'react-native';
import useStyles from '../../src/hooks/useStyles';
import { createPageStyles } from './page.styles';
import Phone from './Phone';
import PhoneFrame from './PhoneFrame';
import SimulatorPane from './SimulatorPane';
import SimulatorSheet from './SimulatorSheet';

const MIN_WIDE_WINDOW = { width: 820, height: 560 };
const MIN_TWO_COLUMN_WIDTH = 1180;

const PageLayout = ({ scenario: { name, services, simulator } }) => {
  const styles = useStyles(createPageStyles);
  const { width, height } = useWindowDimensions();
  const isWide =
    Platform.OS === 'web' && width >= MIN_WIDE_WINDOW.width && height >= MIN_WIDE_WINDOW.height;

  return (
    <View style={styles.page}>
      <View style={isWide ? styles.widePage : styles.fill}>
        {isWide && (
          <SimulatorPane
            simulator={simulator}
            scenarioName={name}
            hasTwoColumns={width >= MIN_TWO_COLUMN_WIDTH}
          />
        )}
        <PhoneFrame isFramed={isWide} simulator={simulator}>
          <Phone services={services} simulator={simulator} />
        </PhoneFrame>
        {!isWide && <SimulatorSheet simulator={simulator} />}
      </View>
    </View>
  );
};

export default PageLayout;
