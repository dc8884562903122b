import { TAB_BAR_HEIGHT } from '../theme/themes';

export const createTabBarStyles = ({ tw, colors }) => ({
  fade: { ...tw`absolute inset-x-0 bottom-0`, pointerEvents: 'none' },
  bar: {
    ...tw`absolute inset-x-3 flex-row rounded-full border border-border bg-surfaceRaised p-1`,
    height: TAB_BAR_HEIGHT,
    boxShadow: `0 6px 18px ${colors.black}47`,
  },
  tab: tw`flex-1 items-center justify-center rounded-full`,
  selectedTab: tw`bg-background`,
});
