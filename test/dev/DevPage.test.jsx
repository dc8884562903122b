import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import DevPage from '../../dev/DevPage';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const pressButton = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
};

const openDevPage = async (url) => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  render(<DevPage />);
  await advanceTime(1000);
};

beforeEach(() => jest.useFakeTimers());

describe('DevPage on a development build', () => {
  test('opens the scenario of the launch link', async () => {
    await openDevPage('featherturn://?scenario=notPaired');

    expect(screen.getByText('Watch not paired')).toBeOnTheScreen();
  });

  test('counts a stroke in the simulator', async () => {
    await openDevPage('featherturn://?scenario=empty');
    await pressButton('Open simulator');

    await pressButton('Start');
    await pressButton('Pronated forehand');
    await advanceTime(1500);

    expect(screen.getByLabelText('Swings: 1')).toBeOnTheScreen();
    expect(screen.getByText('1 wrist tap')).toBeOnTheScreen();
  });
});
