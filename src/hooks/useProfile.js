import ProfileContext from '../context/Profile.context';
import useRequiredContext from './useRequiredContext';

const useProfile = () => useRequiredContext(ProfileContext, 'ProfileProvider');

export default useProfile;
