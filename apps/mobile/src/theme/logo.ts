/** A pulse resting in a crescent moon. `npm run icons` draws the app's icons from it. */
export const LOGO = {
  viewBox: '0 0 100 100',
  moon: 'M44 6.4A44 44 0 1 0 89 70.4A39.5 39.5 0 0 1 44 6.4Z',
  pulse: 'M41 41H51L58 22L68 58L75 41H91',
  pulseWidth: 6,
};
