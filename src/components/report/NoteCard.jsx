import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const NoteCard = ({ note, onEdit }) => (
  <Touchable aria-label={note ? `Edit note: ${note}` : 'Add a note'} onPress={onEdit}>
    <Card title="Note" accessory={<Icon name="pencil-outline" size={22} color="textMuted" />}>
      <AppText color={note ? 'text' : 'textMuted'}>
        {note || 'Add what you worked on and how it felt.'}
      </AppText>
    </Card>
  </Touchable>
);

export default NoteCard;
