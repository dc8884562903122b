import useTheme from './useTheme';

const stylesByTheme = new WeakMap();

const getStyles = (theme, createStyles) => {
  if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, new Map());
  const cache = stylesByTheme.get(theme);
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
  return cache.get(createStyles);
};

/** Returns `createStyles(theme)`, built once per theme for all components that share it. */
const useStyles = (createStyles) => getStyles(useTheme(), createStyles);

export default useStyles;
