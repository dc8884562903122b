import useReportedAction from './useReportedAction';
import useServices from './useServices';

/** Returns a function that opens the app's page in the system settings and reports a failure. */
const useOpenSystemSettings = () => {
  const { systemSettings } = useServices();
  return useReportedAction(() => systemSettings.open(), 'Settings could not be opened.');
};

export default useOpenSystemSettings;
