import { typography } from '../../src/theme/typography';

// Barlow's ascent is 1 em and its descent 0.2 em.
const FONT_HEIGHT_EM = 1.2;

describe('typography', () => {
  it.each(Object.entries(typography))('gives %s a line as tall as the font', (_name, style) => {
    expect(style.lineHeight).toBeGreaterThanOrEqual(FONT_HEIGHT_EM * style.fontSize);
  });
});
