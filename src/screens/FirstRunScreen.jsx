import { useEffect, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import StepHeader from '../components/firstRun/StepHeader';
import { FIRST_RUN_STEPS } from '../components/firstRun/steps';
import useProfile from '../hooks/useProfile';
import useReportedAction from '../hooks/useReportedAction';
import useStyles from '../hooks/useStyles';
import { createFirstRunStyles } from '../styles/firstRun.styles';

const MIN_BOTTOM_PADDING = 16;

const FirstRunScreen = () => {
  const styles = useStyles(createFirstRunStyles);
  const insets = useSafeAreaInsets();
  const { updateProfile } = useProfile();
  const [stepIndex, setStepIndex] = useState(0);
  const completeFirstRun = useReportedAction(() => updateProfile({ hasCompletedFirstRun: true }));

  // On the first step, Android's back button keeps its default of leaving the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  const Step = FIRST_RUN_STEPS[stepIndex];
  const isLastStep = stepIndex === FIRST_RUN_STEPS.length - 1;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING),
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <StepHeader
        stepIndex={stepIndex}
        stepCount={FIRST_RUN_STEPS.length}
        onBack={() => setStepIndex(stepIndex - 1)}
      />
      <Step onNext={isLastStep ? completeFirstRun : () => setStepIndex(stepIndex + 1)} />
    </View>
  );
};

export default FirstRunScreen;
