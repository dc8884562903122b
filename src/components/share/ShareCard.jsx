import { memo } from 'react';
import { View } from 'react-native';
import ThemeContext from '../../context/Theme.context';
import { buildCardContent, describeCard } from '../../helpers/shareCard.helper';
import useStyles from '../../hooks/useStyles';
import { createShareScreenStyles } from '../../styles/shareCard.styles';

/** The view that is captured: full size, square-cornered and in the layout's own theme. */
const ShareCard = ({ ref, layout, session, detail, badges = [] }) => {
  const styles = useStyles(createShareScreenStyles);
  const content = buildCardContent(session, badges, layout.leadKey);
  return (
    <View
      ref={ref}
      accessible
      role="img"
      aria-label={`${layout.name} card. ${describeCard(content)}`}
      collapsable={false}
      style={styles.card}
    >
      <ThemeContext value={layout.theme}>
        <layout.Component content={content} session={session} detail={detail} />
      </ThemeContext>
    </View>
  );
};

export default memo(ShareCard);
