import ServicesContext from '../context/Services.context';
import useRequiredContext from './useRequiredContext';

const useServices = () => useRequiredContext(ServicesContext, 'ServicesContext');

export default useServices;
