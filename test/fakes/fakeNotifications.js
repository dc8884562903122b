/**
 * Local notifications in memory. `permission` is the user's answer to the first request; until
 * then the status is 'undetermined'. For tests: `scheduled` maps weekdays to requests,
 * `setPermission` acts as the system's settings, and `listDueAt(date)` returns what fires then.
 */
export const createFakeNotifications = ({ permission: answer = 'granted' } = {}) => {
  const scheduled = new Map();
  let permission = 'undetermined';

  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      if (permission === 'undetermined') permission = answer;
      return permission;
    },
    scheduleWeekly: async (request) => {
      scheduled.set(request.weekday, request);
      return `reminder-${request.weekday}`;
    },
    cancelWeekly: async (weekday) => {
      scheduled.delete(weekday);
    },

    scheduled,
    setPermission: (value) => {
      permission = value;
    },
    listDueAt: (date) =>
      [...scheduled.values()].filter(
        ({ weekday, hour, minute }) =>
          weekday % 7 === date.getDay() && hour === date.getHours() && minute === date.getMinutes(),
      ),
  };
};
