import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { DEFAULT_PROFILE } from '../../src/domain/profile';
import { DETAIL_KEY_PREFIX, PROFILE_KEY, REMINDERS_KEY } from '../../src/storage/storageKeys';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { buildPayload } from '../support/builders';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { pressSwitch, readStoredProfile, renderSettings } from '../support/settings';

const PRIVACY_URL = 'featherturn://privacy';

const typeText = async (label, text) => {
  fireEvent(screen.getByLabelText(label), 'focus');
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await advanceTime();
};

const blurField = async (label) => {
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
  await advanceTime();
};

describe('heart-rate zones', () => {
  it('uses a maximum of 190 for an empty profile', async () => {
    await renderSettings();

    expect(screen.getByLabelText('Peak: 171+ bpm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Easy: under 114 bpm')).toBeOnTheScreen();
  });

  it('follows the birth year: 220 minus 40 puts the peak zone at 162', async () => {
    const services = await renderSettings();

    await typeText('Birth year', '1987');

    expect(screen.getByLabelText('Peak: 162+ bpm')).toBeOnTheScreen();
    expect(readStoredProfile(services).birthYear).toBe(1987);
  });

  it('prefers a maximum heart rate until it is cleared', async () => {
    await renderSettings({ profile: { birthYear: 1987 } });

    await typeText('Max heart rate', '200');
    expect(screen.getByLabelText('Peak: 180+ bpm')).toBeOnTheScreen();

    await typeText('Max heart rate', '');
    expect(screen.getByLabelText('Peak: 162+ bpm')).toBeOnTheScreen();
  });

  it.each([
    ['Birth year', '2030', 'Enter 1917 to 2022.'],
    ['Max heart rate', '300', 'Enter 100 to 230.'],
  ])('refuses %s %s and keeps the stored profile', async (label, text, expectedError) => {
    const profile = { birthYear: 1987, maxHrOverride: 200 };
    const services = await renderSettings({ profile });

    await typeText(label, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(readStoredProfile(services)).toMatchObject(profile);
  });

  it('reports an incomplete year only after the field loses focus', async () => {
    await renderSettings();

    await typeText('Birth year', '19');
    expect(screen.queryByText('Enter 1917 to 2022.')).toBeNull();

    await blurField('Birth year');
    expect(screen.getByText('Enter 1917 to 2022.')).toBeOnTheScreen();
  });

  it('keeps the typed text and says so when saving fails', async () => {
    const { keyValueStore } = await renderSettings();
    keyValueStore.failWrites();

    await typeText('Birth year', '1987');
    await blurField('Birth year');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1987');
  });
});

describe('an unreadable profile', () => {
  it('skips first run, hides the profile controls and recovers on retry', async () => {
    const profile = { ...DEFAULT_PROFILE, hasCompletedFirstRun: true, birthYear: 1987 };
    const keyValueStore = createFakeKeyValueStore({ [PROFILE_KEY]: JSON.stringify(profile) });
    keyValueStore.failWhen(({ keys }) => keys.includes(PROFILE_KEY));
    await renderSettings({ profile: null, services: { keyValueStore } });
    expect(screen.queryByLabelText('Birth year')).toBeNull();

    keyValueStore.clearFailures();
    await pressButton('Reload profile');

    expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1987');
  });
});

describe('privacy', () => {
  it('mentions the Wear OS relay on Android only', async () => {
    await renderSettings();

    expect(screen.getByText('No account, no tracking')).toBeOnTheScreen();
    expect(screen.queryAllByText(/relay it through Google/)).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  it('opens when the privacy link launches the app, also during first run', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(PRIVACY_URL);

    await renderApp({ profile: null });

    expect(screen.getByText('Apple Health is write-only')).toBeOnTheScreen();
  });

  it('opens when the privacy link reaches the running app, until Done is pressed', async () => {
    Linking.addEventListener.mockClear();
    await renderApp();

    await act(async () => {
      for (const [, listener] of Linking.addEventListener.mock.calls)
        listener({ url: PRIVACY_URL });
    });
    await advanceTime();
    await pressButton('Done');

    expect(screen.queryByText('Your privacy')).toBeNull();
  });
});

describe('Delete all data', () => {
  const renderConfirmation = async () => {
    const services = await renderSettings({
      profile: { birthYear: 1987 },
      payloads: [buildPayload()],
    });
    await pressSwitch('Tuesday reminder');
    await pressButton('Delete all data');
    return services;
  };

  it('says that the health store keeps its copies, and deletes nothing on Cancel', async () => {
    const { keyValueStore } = await renderConfirmation();
    const expectedEntries = new Map(keyValueStore.entries);
    expect(screen.getByText(/Apple Health keeps its copies/)).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(keyValueStore.entries).toEqual(expectedEntries);
  });

  it('clears sessions, profile and reminders, cancels notifications and returns to first run', async () => {
    const { keyValueStore, notifications } = await renderConfirmation();

    await pressButton('Delete all');

    const keys = [...keyValueStore.entries.keys()];
    expect(keys).not.toContain(PROFILE_KEY);
    expect(keys).not.toContain(REMINDERS_KEY);
    expect(keys.filter((key) => key.startsWith(DETAIL_KEY_PREFIX))).toEqual([]);
    expect(notifications.scheduled.size).toBe(0);
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  it('stays in Settings and says so when the deletion fails', async () => {
    const { keyValueStore } = await renderConfirmation();
    keyValueStore.failWrites();

    await pressButton('Delete all');

    expect(screen.getByText(/Some data could not be deleted/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete all data' })).toBeEnabled();
  });
});
