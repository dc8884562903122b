import { createContext } from 'react';

const SessionsContext = createContext(null);

export default SessionsContext;
