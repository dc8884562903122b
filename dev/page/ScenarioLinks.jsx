import { View } from 'react-native';
import AppText from '../../src/components/common/AppText';
import Touchable from '../../src/components/common/Touchable';
import useStyles from '../../src/hooks/useStyles';
import { SCENARIO_NAMES } from '../scenarios';
import { createPageStyles } from './page.styles';

/** Returns "First run" for firstRun. */
const formatScenarioName = (name) =>
  name[0].toUpperCase() + name.slice(1).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

const ScenarioLinks = ({ currentName }) => {
  const styles = useStyles(createPageStyles);
  return (
    <View role="navigation" aria-label="Scenarios" style={styles.links}>
      <AppText variant="label" color="textMuted" style={styles.linksLabel}>
        Scenario
      </AppText>
      {SCENARIO_NAMES.map((name) => (
        <Touchable
          key={name}
          role="link"
          href={`?scenario=${name}`}
          aria-current={name === currentName ? 'page' : undefined}
          style={[styles.link, name === currentName && styles.currentLink]}
        >
          <AppText variant="footnoteStrong" color={name === currentName ? 'accent' : 'text'}>
            {formatScenarioName(name)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

export default ScenarioLinks;
