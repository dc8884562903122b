import { useState } from 'react';
import { PanResponder, View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import Touchable from '../../../src/components/common/Touchable';
import { watchStyles as styles, watchTheme } from '../styles/watch.styles';
import ControlsPage from './ControlsPage';
import LivePage from './LivePage';
import PromptScreen from './PromptScreen';

const PAGES = ['live', 'controls'];
const SWIPE_DISTANCE = 24;

const getOtherPage = (page) => (page === 'live' ? 'controls' : 'live');

// A paging ScrollView ignores mouse drags. With two pages, either direction leads to the other.
const createSwipeResponder = (setPage) =>
  PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
      Math.abs(dx) > Math.max(SWIPE_DISTANCE, Math.abs(dy)),
    onPanResponderGrant: () => setPage(getOtherPage),
  });

/** The Live and Controls pages of a running session, and the prompt that guards End. */
const SessionScreen = ({ view, onEvent }) => {
  const [page, setPage] = useState('live');
  const [swipeResponder] = useState(() => createSwipeResponder(setPage));
  const otherPageLabel = page === 'live' ? 'Controls' : 'Live';

  const handleEventOnLivePage = (eventType) => {
    setPage('live');
    onEvent(eventType);
  };

  if (view.prompt) return <PromptScreen view={view} onEvent={handleEventOnLivePage} />;

  return (
    <View style={styles.fill} {...swipeResponder.panHandlers}>
      {page === 'live' ? (
        <LivePage view={view} />
      ) : (
        <ControlsPage
          view={view}
          onEvent={onEvent}
          onResume={() => handleEventOnLivePage('resumePressed')}
        />
      )}
      <Touchable
        aria-label={otherPageLabel}
        style={styles.pageControl}
        onPress={() => setPage(getOtherPage)}
      >
        {PAGES.map((name) => (
          <View
            key={name}
            style={[
              styles.pageDot,
              { backgroundColor: watchTheme.colors[name === page ? 'text' : 'border'] },
            ]}
          />
        ))}
        <AppText variant="footnoteStrong" color="textMuted">
          {`${otherPageLabel} ›`}
        </AppText>
      </Touchable>
    </View>
  );
};

export default SessionScreen;
