import { useContext } from 'react';

const useRequiredContext = (context, providerName) => {
  const value = useContext(context);
  if (value === null) throw new Error(`This hook needs an enclosing ${providerName}`);
  return value;
};

export default useRequiredContext;
