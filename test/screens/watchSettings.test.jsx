import { act, screen } from '@testing-library/react-native';
import { createFakeWatchLink } from '../../dev/standIns/fakeWatchLink';
import { PROFILE_KEY } from '../../src/storage/storageKeys';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { advanceTime } from '../support/renderApp';
import { pressRadio, readStoredProfile, renderSettings } from '../support/settings';

const renderWithLink = async ({ linkOptions, services, ...options } = {}) => {
  const watchLink = createFakeWatchLink(linkOptions);
  const sentValues = [];
  watchLink.watchSide.onSettings(({ handedness }) => sentValues.push(handedness));
  const allServices = await renderSettings({ ...options, services: { ...services, watchLink } });
  return { ...allServices, sentValues, watchSide: watchLink.watchSide };
};

describe('watch status', () => {
  it.each([
    ['Watch connected', {}],
    ['Watch paired', { isReachable: false }],
    ['Watch app not installed', { pairingStatus: 'appNotInstalled' }],
    ['Watch not paired', { pairingStatus: 'notPaired' }],
  ])('reads "%s" for the link %j', async (expectedTitle, linkOptions) => {
    await renderWithLink({ linkOptions });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('shows and stores the feedback setting that the watch reports', async () => {
    const services = await renderWithLink();
    expect(screen.getByText('Pronation feedback is on')).toBeOnTheScreen();

    await act(async () => services.watchSide.sendSettings({ pronationFeedback: false }));
    await advanceTime();

    expect(screen.getByText('Pronation feedback is off')).toBeOnTheScreen();
    expect(readStoredProfile(services).pronationFeedback).toBe(false);
  });

  it('ends on the last of two quick feedback reports', async () => {
    const { watchSide } = await renderWithLink();

    await act(async () => {
      watchSide.sendSettings({ pronationFeedback: false });
      watchSide.sendSettings({ pronationFeedback: true });
    });
    await advanceTime();

    expect(screen.getByText('Pronation feedback is on')).toBeOnTheScreen();
  });
});

describe('handedness', () => {
  it('reaches the watch at launch', async () => {
    const { sentValues } = await renderWithLink({ profile: { handedness: 'left' } });

    expect(sentValues).toEqual(['left']);
  });

  it('reaches the watch when it changes', async () => {
    const { sentValues } = await renderWithLink();

    await pressRadio('Left-handed');

    expect(screen.getByRole('radio', { name: 'Left-handed' })).toBeChecked();
    expect(sentValues).toEqual(['right', 'left']);
  });

  it('reaches a watch that becomes paired', async () => {
    const { sentValues, watchSide } = await renderWithLink({
      profile: { handedness: 'left' },
      linkOptions: { pairingStatus: 'notPaired', isReachable: true },
    });
    expect(sentValues).toEqual([]);

    await act(async () => watchSide.setPairingStatus('paired'));
    await advanceTime();

    expect(sentValues).toEqual(['left']);
  });

  it('is not sent while the profile is unreadable', async () => {
    const keyValueStore = createFakeKeyValueStore({ [PROFILE_KEY]: '{' });

    const { sentValues } = await renderWithLink({ profile: null, services: { keyValueStore } });

    expect(sentValues).toEqual([]);
  });
});
