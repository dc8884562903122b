import { useEffect, useMemo, useState } from 'react';
import ProfileContext from '../context/Profile.context';
import { DEFAULT_PROFILE } from '../domain/profile';
import useForegroundEffect from '../hooks/useForegroundEffect';
import useServices from '../hooks/useServices';
import useWatchSettingsSync from '../hooks/useWatchSettingsSync';
import { createProfileActions } from '../workflows/profileActions';

const ProfileProvider = ({ children }) => {
  const services = useServices();
  const [state, setState] = useState({ status: 'loading', profile: DEFAULT_PROFILE });
  const actions = useMemo(() => createProfileActions(services, setState), [services]);
  const contextValue = useMemo(() => ({ ...state, ...actions }), [state, actions]);

  useEffect(() => {
    actions.reload();
  }, [actions]);

  // A transfer can launch the app in the background while its storage is still locked.
  useForegroundEffect(() => {
    if (state.status === 'error') actions.reload();
  });

  useWatchSettingsSync(contextValue);

  return <ProfileContext value={contextValue}>{children}</ProfileContext>;
};

export default ProfileProvider;
