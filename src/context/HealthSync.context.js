import { createContext } from 'react';

const HealthSyncContext = createContext(null);

export default HealthSyncContext;
