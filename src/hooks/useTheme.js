import ThemeContext from '../context/Theme.context';
import useRequiredContext from './useRequiredContext';

const useTheme = () => useRequiredContext(ThemeContext, 'ThemeProvider');

export default useTheme;
