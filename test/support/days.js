const MS_PER_DAY = 86400000;

/** Returns the day number of a "YYYY-MM-DD" date. */
export const parseDay = (isoDate) => Date.parse(`${isoDate}T00:00:00Z`) / MS_PER_DAY;
