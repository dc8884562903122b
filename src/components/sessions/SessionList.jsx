import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { SectionList, View } from 'react-native';
import { convertDayToDate } from '../../domain/localDay';
import { groupSessionsByMonth } from '../../domain/monthGroups';
import useStyles from '../../hooks/useStyles';
import useTabBarLayout from '../../hooks/useTabBarLayout';
import { createSessionsStyles } from '../../styles/sessions.styles';
import AppText from '../common/AppText';
import SwipeableSessionRow from './SwipeableSessionRow';

/** The height of the rendered window, in screens. */
const WINDOW_SIZE = 7;

const buildSections = (sessions) =>
  groupSessionsByMonth(sessions).map((month) => ({
    key: String(month.firstDay),
    firstDay: month.firstDay,
    data: month.sessions,
  }));

const SessionList = ({ sessions, badgesBySessionId, today, header, onOpen, onDelete }) => {
  const styles = useStyles(createSessionsStyles);
  const { clearance } = useTabBarLayout();
  const listRef = useRef(null);
  const openSwipeableRef = useRef(null);
  const sections = useMemo(() => buildSections(sessions), [sessions]);

  useScrollToTop(listRef);

  /** Closes the row that was open, so that at most one is. Null leaves none open. */
  const setOpenSwipeable = useCallback((swipeable) => {
    if (openSwipeableRef.current !== swipeable) openSwipeableRef.current?.close();
    openSwipeableRef.current = swipeable;
  }, []);

  const renderMonthHeader = ({ section }) => (
    <AppText role="heading" variant="label" color="textMuted" style={styles.monthHeader}>
      {convertDayToDate(section.firstDay).format('MMMM YYYY')}
    </AppText>
  );

  const renderSession = ({ item: session }) => (
    <SwipeableSessionRow
      session={session}
      today={today}
      hasRecord={badgesBySessionId.has(session.id)}
      onOpen={onOpen}
      onDelete={onDelete}
      onSwipeStart={setOpenSwipeable}
    />
  );

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.listContent, { paddingBottom: clearance }]}
      ListHeaderComponent={<View style={styles.listHeader}>{header}</View>}
      renderSectionHeader={renderMonthHeader}
      renderItem={renderSession}
      onScrollBeginDrag={() => setOpenSwipeable(null)}
    />
  );
};

export default SessionList;
