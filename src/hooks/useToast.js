import ToastContext from '../context/Toast.context';
import useRequiredContext from './useRequiredContext';

/** Returns `{ showToast(message, action?) }`, where `action` is `{ label, onPress }`. */
const useToast = () => useRequiredContext(ToastContext, 'ToastProvider');

export default useToast;
