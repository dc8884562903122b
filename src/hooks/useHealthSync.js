import HealthSyncContext from '../context/HealthSync.context';
import useRequiredContext from './useRequiredContext';

const useHealthSync = () => useRequiredContext(HealthSyncContext, 'HealthSyncProvider');

export default useHealthSync;
