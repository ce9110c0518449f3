// The left mug of the mark; the right one is its mirror image, so their steam forms a heart.
export const MUG_SHAPE = {
  viewBox: '0 0 120 120',
  mirrorTransform: 'translate(120 0) scale(-1 1)',
  bodyPath: 'M26 56h28a4 4 0 0 1 4 4v22a14 14 0 0 1-14 14h-8a14 14 0 0 1-14-14V60a4 4 0 0 1 4-4z',
  handleAndSteamPath: 'M23 65h-3a8.5 8.5 0 0 0 0 17h4M56 47c-8-5-13-10-13-15.5 0-7 9-9 13.5-3',
  strokeWidth: 5,
};
