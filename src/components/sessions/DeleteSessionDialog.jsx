import { getSessionDay } from '../../domain/localDay';
import { formatCount, formatRelativeDay, formatSessionTime } from '../../helpers/format.helper';
import AppText from '../common/AppText';
import ConfirmDialog from '../common/ConfirmDialog';

const describeHealthCopy = (session, storeName) =>
  session.healthSynced
    ? `${storeName} keeps its copy; you can delete it there.`
    : `${storeName} keeps any copy saved there.`;

const DeleteSessionDialog = ({ session, today, storeName, ...dialogProps }) => {
  if (!session) return null;
  const dayText = formatRelativeDay(getSessionDay(session), today);
  return (
    <ConfirmDialog title="Delete this session?" confirmLabel="Delete" {...dialogProps}>
      <AppText variant="bodyStrong">
        {`${dayText}, ${formatSessionTime(session)} · ${formatCount(session.swingCount, 'swing')}`}
      </AppText>
      <AppText color="textMuted">
        {`It leaves your trends and records for good. ${describeHealthCopy(session, storeName)}`}
      </AppText>
    </ConfirmDialog>
  );
};

export default DeleteSessionDialog;
