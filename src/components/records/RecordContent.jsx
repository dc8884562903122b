import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createRecordsStyles } from '../../styles/records.styles';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Icon from '../common/Icon';
import Quantity from '../common/Quantity';

const RecordContent = ({ description, isSet, isFeatured }) => {
  const styles = useStyles(createRecordsStyles);
  const { icon, label, quantity, dayText, caption, isNew } = description;
  return (
    <>
      <View style={styles.header}>
        <View style={styles.iconBadge}>
          <Icon name={icon} size={18} color={isSet ? 'warning' : 'textMuted'} />
        </View>
        <AppText variant="label" color="textMuted" style={styles.label}>
          {label}
        </AppText>
        {isNew && <Chip label="New" />}
        {isSet && <Icon name="chevron-right" color="textMuted" />}
      </View>
      <Quantity
        {...quantity}
        variant={isFeatured && isSet ? 'numeralGiant' : 'numeralHero'}
        unitVariant="heading"
        color={isSet ? 'text' : 'textMuted'}
      />
      <View style={styles.footer}>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        {isSet && <AppText variant="captionStrong">{dayText}</AppText>}
      </View>
    </>
  );
};

export default RecordContent;
