import { memo, useRef, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import useStyles from '../../hooks/useStyles';
import { createSessionsStyles } from '../../styles/sessions.styles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import SessionRow from '../SessionRow';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** `onSwipeStart` receives the row's Swipeable methods. Stable callbacks keep the row memoized. */
const SwipeableSessionRow = ({ session, today, hasRecord, onOpen, onDelete, onSwipeStart }) => {
  const styles = useStyles(createSessionsStyles);
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const handleSwipeStart = () => {
    setIsSwiped(true);
    onSwipeStart(swipeableRef.current);
  };

  // A pointer that drags the row also presses it on release.
  const handlePress = () => {
    if (!isSwiped) onOpen(session);
  };

  const handleDelete = () => {
    swipeableRef.current.close();
    onDelete(session);
  };

  const renderDeleteAction = () => (
    <Touchable
      aria-label="Delete session"
      aria-hidden={!isSwiped}
      tabIndex={isSwiped ? 0 : -1}
      style={styles.deleteAction}
      onPress={handleDelete}
    >
      <Icon name="trash-can-outline" color="onButton" />
      <AppText variant="captionStrong" color="onButton">
        Delete
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.swipeable}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <SessionRow
        session={session}
        today={today}
        hasRecord={hasRecord}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(session)}
        onPress={handlePress}
      />
    </Swipeable>
  );
};

export default memo(SwipeableSessionRow);
