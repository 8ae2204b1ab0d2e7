import {createContext, useContext} from 'react';

// What views are handed: `{clock, platform, components}`.
const ServicesContext = createContext(null);

const useServices = () => useContext(ServicesContext);

export {ServicesContext, useServices};
