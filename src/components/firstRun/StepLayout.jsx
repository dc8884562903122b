import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import useEntranceProgress from '../../hooks/useEntranceProgress';
import useStyles from '../../hooks/useStyles';
import { createFirstRunStyles } from '../../styles/firstRun.styles';
import AppText from '../common/AppText';
import Button from '../common/Button';
import HeroCard from '../common/HeroCard';

const ENTRANCE_SCALE = 0.92;

/** The illustration takes the height that the text leaves. Both actions are Button props. */
const StepLayout = ({ illustration, title, message, action, skipAction, children }) => {
  const styles = useStyles(createFirstRunStyles);
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: ENTRANCE_SCALE + (1 - ENTRANCE_SCALE) * progress.get() }],
  }));

  // The steps share one route, so a screen reader would not notice the change.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <HeroCard style={styles.illustrationCard}>
          <Animated.View style={[styles.artwork, entranceStyle]}>{illustration}</Animated.View>
        </HeroCard>
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </View>
        {children}
      </ScrollView>
      <View style={styles.actions}>
        {skipAction && (
          <Button variant="secondary" style={styles.secondaryAction} {...skipAction} />
        )}
        <Button style={styles.primaryAction} {...action} />
      </View>
    </>
  );
};

export default StepLayout;
