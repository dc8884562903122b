import { fireEvent, screen } from '@testing-library/react-native';
import { REMINDERS_KEY } from '../../src/storage/storageKeys';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { launchApp, openTab, pressButton, returnToForeground } from '../support/renderApp';
import { getSwitch, pressSwitch, renderSettings } from '../support/settings';

const TUESDAY_EVENING = new Date('2027-01-12T18:00:00Z');
const STORED_REMINDERS = JSON.stringify([
  { weekday: 2, time: '18:00', enabled: true, notificationId: null },
]);

const renderWithRefusal = async () => {
  const notifications = createFakeNotifications({ permission: 'denied' });
  const services = await renderSettings({ services: { notifications } });
  await pressSwitch('Tuesday reminder');
  return services;
};

describe('reminders', () => {
  it('acceptance check 9: Tuesday at 18:00 fires then, and disabling Tuesday cancels it', async () => {
    const { notifications } = await renderSettings();

    await pressSwitch('Tuesday reminder');

    expect(screen.getByRole('button', { name: 'Tuesday at 18:00' })).toBeOnTheScreen();
    expect(notifications.scheduled.size).toBe(1);
    expect(notifications.listDueAt(TUESDAY_EVENING)).toMatchObject([{ title: 'Time to train' }]);

    await pressSwitch('Tuesday reminder');

    expect(getSwitch('Tuesday reminder')).not.toBeChecked();
    expect(notifications.scheduled.size).toBe(0);
  });

  it('moves the notification when the time changes', async () => {
    const { notifications } = await renderSettings();
    await pressSwitch('Tuesday reminder');

    await pressButton('Tuesday at 18:00');
    fireEvent.changeText(screen.getByLabelText('Time'), '07:30');
    await pressButton('Set time');

    expect(screen.getByRole('button', { name: 'Tuesday at 07:30' })).toBeOnTheScreen();
    expect([...notifications.scheduled.values()]).toMatchObject([
      { weekday: 2, hour: 7, minute: 30 },
    ]);
  });

  it('keeps the time when the picker is cancelled', async () => {
    await renderSettings();
    await pressSwitch('Tuesday reminder');

    await pressButton('Tuesday at 18:00');
    fireEvent.changeText(screen.getByLabelText('Time'), '07:30');
    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Tuesday at 18:00' })).toBeOnTheScreen();
  });

  it('shows and schedules the reminders again after a relaunch', async () => {
    const services = await renderSettings();
    await pressSwitch('Sunday reminder');
    screen.unmount();
    services.notifications.scheduled.clear();

    await launchApp(services);
    await openTab('Settings');

    expect(getSwitch('Sunday reminder')).toBeChecked();
    expect([...services.notifications.scheduled.keys()]).toEqual([7]);
  });

  it('disables the section and links to the system settings when permission is denied', async () => {
    const { systemSettings } = await renderWithRefusal();

    await pressButton('Open settings');

    expect(getSwitch('Tuesday reminder')).toBeDisabled();
    expect(getSwitch('Tuesday reminder')).not.toBeChecked();
    expect(systemSettings.openCount).toBe(1);
  });

  it('recovers when the user returns having granted the permission', async () => {
    const { notifications } = await renderWithRefusal();

    notifications.setPermission('granted');
    await returnToForeground();

    expect(getSwitch('Tuesday reminder')).toBeEnabled();
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('offers the prompt when stored reminders lack the permission', async () => {
    const keyValueStore = createFakeKeyValueStore({ [REMINDERS_KEY]: STORED_REMINDERS });
    const { notifications } = await renderSettings({ services: { keyValueStore } });

    await pressButton('Allow notifications');

    expect(notifications.listDueAt(TUESDAY_EVENING)).toHaveLength(1);
  });

  it('turns the day off again and says so when saving fails', async () => {
    const { keyValueStore } = await renderSettings();
    keyValueStore.failWrites();

    await pressSwitch('Tuesday reminder');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(getSwitch('Tuesday reminder')).not.toBeChecked();
  });

  it('offers a retry after a failed read', async () => {
    const keyValueStore = createFakeKeyValueStore({ [REMINDERS_KEY]: STORED_REMINDERS });
    keyValueStore.failWhen(({ keys }) => keys.includes(REMINDERS_KEY));
    await renderSettings({ services: { keyValueStore } });
    keyValueStore.clearFailures();

    await pressButton('Reload reminders');

    expect(getSwitch('Tuesday reminder')).toBeChecked();
  });
});
