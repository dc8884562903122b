import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import usePagerSwipe from '../../hooks/usePagerSwipe';
import useStyles from '../../hooks/useStyles';
import { createShareScreenStyles } from '../../styles/shareCard.styles';
import { CARD_SIZE } from '../../theme/cardThemes';

const PAGE_GAP = 12;
/** Leaves the edge of the next card in view, as a cue to swipe. */
const MIN_SIDE_MARGIN = 26;

const fitScaleToWidth = (width) => Math.max(0, width - 2 * MIN_SIDE_MARGIN) / CARD_SIZE.width;

/** Shows `cards`, each of CARD_SIZE, scaled to fit the available space. */
const CardPager = ({ cards, selectedIndex, isEnabled, onSelect }) => {
  const styles = useStyles(createShareScreenStyles);
  const [pagerSize, setPagerSize] = useState({ width: 0, height: 0 });

  const maxScale = fitScaleToWidth(pagerSize.width);
  const scale = Math.min(maxScale, pagerSize.height / CARD_SIZE.height);
  const previewSize = { width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale };
  const rowLayout = { gap: PAGE_GAP, marginLeft: (pagerSize.width - previewSize.width) / 2 };
  const { gesture, rowStyle } = usePagerSwipe({
    pageCount: cards.length,
    pageStride: previewSize.width + PAGE_GAP,
    selectedIndex,
    isEnabled,
    onSelect,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.pager, maxScale > 0 && { maxHeight: CARD_SIZE.height * maxScale }]}
        onLayout={(event) => setPagerSize(event.nativeEvent.layout)}
      >
        <Animated.View style={[styles.pages, rowLayout, rowStyle]}>
          {cards.map((card, index) => (
            <View
              key={card.key}
              aria-hidden={index !== selectedIndex}
              style={[styles.preview, previewSize]}
            >
              <View style={{ transform: [{ scale }] }}>{card}</View>
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

export default CardPager;
