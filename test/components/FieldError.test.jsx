import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import FieldError from '../../src/components/common/FieldError';
import ThemeContext from '../../src/context/Theme.context';
import { darkTheme } from '../../src/theme/themes';

describe('FieldError', () => {
  it('announces its message to screen readers', () => {
    render(
      <ThemeContext value={darkTheme}>
        <FieldError message="Enter 100 to 230." />
      </ThemeContext>,
    );

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter 100 to 230.');
  });
});
