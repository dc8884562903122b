import TabScreen from '../components/common/TabScreen';

const SettingsScreen = () => <TabScreen title="Settings" />;

export default SettingsScreen;
