import { useRef, useState } from 'react';
import { View } from 'react-native';
import { SHARE_ICON } from '../../constants/icons.constants';
import useCardExport from '../../hooks/useCardExport';
import useStyles from '../../hooks/useStyles';
import { createShareScreenStyles } from '../../styles/shareCard.styles';
import Button from '../common/Button';
import { CARD_LAYOUTS } from './cardLayouts';
import CardPager from './CardPager';
import PageIndicators from './PageIndicators';
import ShareCard from './ShareCard';

const LAYOUT_NAMES = CARD_LAYOUTS.map((layout) => layout.name);

/** The pager of layouts, with Save and Share for the selected one. */
const CardChooser = (cardProps) => {
  const styles = useStyles(createShareScreenStyles);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedCardRef = useRef(null);
  const { pendingAction, saveCard, shareCard } = useCardExport(selectedCardRef);

  const isIdle = pendingAction === null;
  const selectionProps = { selectedIndex, isEnabled: isIdle, onSelect: setSelectedIndex };
  const cards = CARD_LAYOUTS.map((layout, index) => (
    <ShareCard
      key={layout.name}
      ref={index === selectedIndex ? selectedCardRef : null}
      layout={layout}
      {...cardProps}
    />
  ));

  return (
    <>
      <View style={styles.chooser}>
        <CardPager cards={cards} {...selectionProps} />
        <PageIndicators names={LAYOUT_NAMES} {...selectionProps} />
      </View>
      <View style={styles.actions}>
        <Button
          label="Save"
          icon="tray-arrow-down"
          variant="secondary"
          isBusy={pendingAction === 'save'}
          disabled={!isIdle}
          style={styles.action}
          onPress={saveCard}
        />
        <Button
          label="Share"
          icon={SHARE_ICON}
          isBusy={pendingAction === 'share'}
          disabled={!isIdle}
          style={styles.action}
          onPress={shareCard}
        />
      </View>
    </>
  );
};

export default CardChooser;
