import { ACCENTS } from '../../rules/preferences';
import { paletteOf } from '../palette';

const TONES = ['accent', 'ready', 'resting', 'trained', 'water', 'warning', 'danger'];

function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const share = parseInt(hex, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(['dark', 'light'])('the %s theme', (scheme) => {
  test.each(ACCENTS)('meets WCAG AA for text with the %s accent', (accent) => {
    const palette = paletteOf(scheme, accent);
    const { ground, surface, raised, control, chosen, text, muted, onTone, soft } = palette;
    const plain = [ground, surface, raised];
    const on = (ink, backs) => backs.map((back) => [ink, back]);
    const pairs = [
      ...on(text, [...plain, control, chosen, ...TONES.map(soft)]),
      ...on(muted, [...plain, soft('accent')]),
      ...TONES.flatMap((tone) => on(palette[tone], [...plain, soft(tone), onTone])),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });
});
