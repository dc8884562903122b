import MissingSession from '../components/report/MissingSession';
import NoteEditor from '../components/report/NoteEditor';
import useSessions from '../hooks/useSessions';

const NoteScreen = ({ navigation, route }) => {
  const { sessions } = useSessions();
  const session = sessions.find(({ id }) => id === route.params.sessionId);

  if (!session) return <MissingSession onBack={navigation.goBack} />;

  return <NoteEditor session={session} onBack={navigation.goBack} />;
};

export default NoteScreen;
