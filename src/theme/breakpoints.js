const MIN_REGULAR_WIDTH = 375;

/** True where a line holds little text: on a narrow phone, or with large system text. */
export const isCompactLayout = ({ width, fontScale }) => width / fontScale < MIN_REGULAR_WIDTH;
