import { box, CORAL, disc, faded, GOLD, placed, scene, stroke, WHITE } from './canvas';
import { sparkle, STANDING } from './covers';
import { person, type Look } from './people';

/** A webinar's cover: its presenter beside a screen that shows the subject. */
export const poster = (wall: string, presenter: Look, slide: string): string =>
  scene(
    wall,
    faded(0.4, disc([120, 220], 170, WHITE)),
    box([228, 44], 372, 264, 20, WHITE),
    '<clipPath id="slide"><rect x="238" y="54" width="352" height="198" rx="12"/></clipPath>',
    `<g clip-path="url(#slide)">${placed([238, 54], 0.275, slide)}</g>`,
    disc([264, 280], 13, CORAL),
    disc([264, 280], 5, WHITE),
    stroke('M296 280H574', '#e7e2d6', 7),
    stroke('M296 280H470', CORAL, 7),
    placed(
      [104, 512],
      1.75,
      person(
        {
          ...STANDING,
          farArm: [
            [34, -170],
            [64, -198],
          ],
          arm: [
            [0, -152],
            [32, -134],
          ],
        },
        presenter,
      ),
    ),
    sparkle([186, 52], 1.1, GOLD),
  );
