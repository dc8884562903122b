// Swift's Codable represents the case `{ type, ...fields }` of an enum as `{ [type]: fields }`.

export const formatSwiftInput = ({ type, timeMs, ...fields }) =>
  JSON.stringify({ timeMs, event: { [type]: fields } });

export const parseSwiftOutput = (line) => {
  const { view, effects } = JSON.parse(line);
  return {
    view,
    effects: effects.map((effect) => {
      const [[type, fields]] = Object.entries(effect);
      return { type, ...fields };
    }),
  };
};
