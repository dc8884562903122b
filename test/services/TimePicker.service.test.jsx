import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DialogHost from '../../src/components/common/DialogHost';
import ThemeProvider from '../../src/providers/ThemeProvider';
import TimePicker from '../../src/services/TimePicker.service';
import { advanceTime, pressButton } from '../support/renderApp';

// The iOS component runs as it is. Android's needs native modules that the preset lacks.
jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } },
);

const INITIAL_DATE = new Date(2020, 0, 15, 18, 0);
const SELECTED_DATE = new Date(2020, 0, 15, 7, 5);

const createPicker = (callbacks) => (
  <ThemeProvider>
    <DialogHost>
      <TimePicker title="Tuesday reminder" time="18:00" {...callbacks} />
    </DialogHost>
  </ThemeProvider>
);

const renderPicker = async () => {
  jest.useFakeTimers();
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(createPicker(callbacks));
  await advanceTime();
  return callbacks;
};

if (Platform.OS === 'ios') {
  describe('TimePicker on iOS', () => {
    it('gives the native wheel the current time', async () => {
      await renderPicker();

      expect(screen.getByLabelText('Time').props).toMatchObject({
        mode: 'time',
        displayIOS: 'spinner',
        locale: 'en-GB',
        date: INITIAL_DATE.getTime(),
      });
    });

    it('reports the selected time only when it is confirmed', async () => {
      const { onConfirm } = await renderPicker();

      fireEvent(screen.getByLabelText('Time'), 'change', {
        nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 },
      });
      expect(onConfirm).not.toHaveBeenCalled();
      await pressButton('Set time');

      expect(onConfirm.mock.calls).toEqual([['07:05']]);
    });

    it('reports a cancellation', async () => {
      const { onCancel } = await renderPicker();

      await pressButton('Cancel');

      expect(onCancel).toHaveBeenCalledTimes(1);
    });
  });
} else {
  describe('TimePicker on Android', () => {
    const { open, dismiss } = DateTimePickerAndroid;

    beforeEach(() => jest.clearAllMocks());

    it('opens the system dialog once, also when its callbacks change', async () => {
      await renderPicker();

      screen.rerender(createPicker({ onConfirm: jest.fn(), onCancel: jest.fn() }));

      expect(open.mock.calls).toEqual([
        [
          {
            mode: 'time',
            value: INITIAL_DATE,
            is24Hour: true,
            onValueChange: expect.any(Function),
            onDismiss: expect.any(Function),
          },
        ],
      ]);
    });

    it('reports the selected time', async () => {
      const { onConfirm } = await renderPicker();

      open.mock.calls[0][0].onValueChange({ nativeEvent: {} }, SELECTED_DATE);

      expect(onConfirm.mock.calls).toEqual([['07:05']]);
    });

    it('reports a dismissal', async () => {
      const { onCancel } = await renderPicker();

      open.mock.calls[0][0].onDismiss();

      expect(onCancel).toHaveBeenCalledTimes(1);
    });

    it('closes the dialog when it unmounts', async () => {
      await renderPicker();

      screen.unmount();

      expect(dismiss.mock.calls).toEqual([['time']]);
    });
  });
}
