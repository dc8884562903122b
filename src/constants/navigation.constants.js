export const ROUTES = {
  FIRST_RUN: 'FirstRun',
  TABS: 'Tabs',
  SESSIONS: 'Sessions',
  TRENDS: 'Trends',
  CALENDAR: 'Calendar',
  RECORDS: 'Records',
  SETTINGS: 'Settings',
  REPORT: 'Report',
  NOTE: 'Note',
  SHARE_CARD: 'ShareCard',
};
