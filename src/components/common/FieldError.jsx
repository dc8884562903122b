import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import AppText from './AppText';

const FieldError = ({ message, style }) => {
  // iOS has no live regions, and the alert role announces nothing on a phone.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="caption" color="destructive" style={style}>
      {message}
    </AppText>
  );
};

export default FieldError;
