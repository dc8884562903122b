import { useEffect, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import HandednessStep from '../components/firstRun/HandednessStep';
import HealthStep from '../components/firstRun/HealthStep';
import NotificationsStep from '../components/firstRun/NotificationsStep';
import PronationStep from '../components/firstRun/PronationStep';
import StepHeader from '../components/firstRun/StepHeader';
import TapStep from '../components/firstRun/TapStep';
import useProfile from '../hooks/useProfile';
import useReportedAction from '../hooks/useReportedAction';
import useStyles from '../hooks/useStyles';
import { createFirstRunStyles } from '../styles/firstRun.styles';

const STEPS = [PronationStep, TapStep, HandednessStep, HealthStep, NotificationsStep];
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

  const Step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING),
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <StepHeader
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={() => setStepIndex(stepIndex - 1)}
      />
      <Step onNext={isLastStep ? completeFirstRun : () => setStepIndex(stepIndex + 1)} />
    </View>
  );
};

export default FirstRunScreen;
