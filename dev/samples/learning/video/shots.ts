export const VIDEO_FILE = 'dev/samples/learning/video/tilt-and-recline.mp4';

export type Shot = { heading: string; caption: string; tilt: number; recline: number };

export const SHOTS: Shot[] = [
  {
    heading: 'Sitting upright',
    caption: 'Most of the body’s weight\nrests on the sitting bones\nand the thighs.',
    tilt: 0,
    recline: 0,
  },
  {
    heading: 'A little tilt',
    caption: 'Gravity steadies the trunk\nand head, but little load\nleaves the seat.',
    tilt: 12,
    recline: 0,
  },
  {
    heading: 'More tilt',
    caption: 'Load moves to the back.\nThe hips and knees keep\ntheir angles.',
    tilt: 38,
    recline: 0,
  },
  {
    heading: 'Then recline',
    caption: 'Opening the back spreads\nthe load further. Tilting\nfirst limits sliding.',
    tilt: 38,
    recline: 24,
  },
  {
    heading: 'Coming back',
    caption: 'Close the recline first,\nwhile tilt still holds the\npelvis in place.',
    tilt: 38,
    recline: 0,
  },
  {
    heading: 'Upright again',
    caption: 'Bring the tilt down last,\nthen check the pelvis\nand the head support.',
    tilt: 0,
    recline: 0,
  },
];

export const TRANSCRIPT = `A silent animation of a man in a power wheelchair. ${SHOTS.map(
  ({ heading, caption }) => `${heading}: ${caption.replaceAll('\n', ' ')}`,
).join(' ')}`;
