import { createContext } from 'react';

const ServicesContext = createContext(null);

export default ServicesContext;
