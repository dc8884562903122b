import { View } from 'react-native';
import { describeRecord } from '../../helpers/records.helper';
import useStyles from '../../hooks/useStyles';
import { createRecordsStyles } from '../../styles/records.styles';
import Card from '../common/Card';
import HeroCard from '../common/HeroCard';
import Touchable from '../common/Touchable';
import RecordContent from './RecordContent';

/** A card whose `record` is null has no session to open, so it is not a button. */
const RecordCard = ({ kind, record, today, isFeatured, onOpenSession }) => {
  const styles = useStyles(createRecordsStyles);

  const description = describeRecord(kind, record, today);
  const Surface = isFeatured ? HeroCard : Card;
  const card = (
    <Surface style={styles.card}>
      <RecordContent description={description} isSet={record !== null} isFeatured={isFeatured} />
    </Surface>
  );

  return record === null ? (
    <View accessible aria-label={description.summary}>
      {card}
    </View>
  ) : (
    <Touchable aria-label={description.summary} onPress={() => onOpenSession(record.session.id)}>
      {card}
    </Touchable>
  );
};

export default RecordCard;
