import { openApp, openTab } from './app';

export const openSettings = async (page, scenario) => {
  await openApp(page, scenario);
  await openTab(page, 'Settings');
};

export const getReminderSwitch = (page, weekdayName) =>
  page.getByRole('switch', { name: `${weekdayName} reminder` });
