import { diagram, lesson, question, right, wrong, type WrittenCourse } from './writing';

export const measuring: WrittenCourse = {
  title: 'Measuring for a wheelchair',
  kind: 'module',
  subject: 'seating',
  cpdHours: 0.75,
  badgeId: 'measurement',
  cover: 'measuring',
  summary:
    'Take body measurements that a colleague could repeat, turn them into chair dimensions, and catch the errors before the order goes in.',
  lessons: [
    lesson(
      'Measure the body',
      15,
      `Measure the person in the posture you intend them to sit in, on a firm surface with their feet supported. Measuring someone slumped in their old chair copies its faults into the new one.

Use callipers or a rigid tape. A soft tape follows the curve of the body and adds centimetres. For widths, hold a clipboard upright against each side and measure the straight line between them.`,
      diagram(
        'bodyMeasures',
        'A man on a plinth with his feet on a block. Thigh depth (A) runs from the back of the buttock to the back of the knee, and lower leg length (B) from there to the heel. Elbow height (C) and scapula height (D) are taken from the seat.',
      ),
      `## The core set

- **Hip width** at the widest point of the hips or thighs
- **Thigh depth**, left and right
- **Lower leg length**, left and right, in the usual shoes
- **Elbow height**, with the shoulder relaxed and the elbow at a right angle
- **Scapula height**, to the lower tip of the shoulder blade
- **Chest width and shoulder height**, where the trunk needs support
- **Weight**, measured rather than remembered, and its recent trend

Write the unit every time. Many chairs are sold in inches, and a bare 18 invites a guess.`,
      question(
        'Why measure each thigh separately?',
        wrong(
          'To average the two',
          'An average is too deep for the shorter side and too shallow for the longer.',
        ),
        right(
          'A seat cut for the longer thigh presses behind the other knee',
          'That can pull the pelvis into rotation or posterior tilt. Fit the shorter side, or shape the cushion.',
        ),
      ),
      `## Try it

Measure a colleague, then have someone else do the same without seeing your figures. Talk through any that differ by more than a centimetre.`,
    ),
    lesson(
      'From body to chair',
      15,
      `A body measurement is a fact about a person. A chair dimension is a decision. Keep the two apart in your notes, or a dealer may add clearance to a figure that already includes it.

## Width

For someone who self-propels, go as close to hip width as you can without pressure on the trochanters. Every extra centimetre moves the wheels away from the shoulders and makes doorways tighter. Guides differ, from no allowance to a few centimetres, so state yours and the reason for it.

## Depth

Take about 3 to 5 cm from thigh depth, so that the thigh is well supported and the back of the knee is clear. Leave more room for someone who propels with their feet. Check where the back support will sit: a thick one mounted in front of the canes uses up depth.

## Heights

The cushion changes every height. Use its thickness **with the person on it**.

- Seat to footplate is lower leg length *minus* the cushion.
- Armrest height is elbow height *plus* the cushion.
- Back height is the chosen landmark *plus* the cushion.

Then check the result against the world: about 5 cm under the footplates for thresholds, knees under the table, and a seat level with the bed for a sliding transfer.`,
      question(
        'Lower leg length is 44 cm and the loaded cushion is 6 cm thick. How far below the seat base should the footplate be?',
        right('38 cm', 'The cushion raises the thigh by 6 cm, so the footplate comes up by the same amount.'),
        wrong('44 cm', 'That leaves out the cushion. The feet would hang 6 cm above the plate.'),
        wrong('50 cm', 'The cushion is added for armrests and back height, but subtracted here.'),
      ),
      `## Try it

Use the figures you took in the last lesson to choose a chair size in the catalogue. Note each place where you had to round, and which way you went.`,
    ),
    lesson(
      'Check the fit',
      15,
      `Check the delivered chair against the order before the person sits in it. Then seat them on the prescribed cushion, with the pelvis right back, and work through the same five checks every time.

1. **Width.** Your flat fingers slide between the thigh and the side of the chair without being squeezed.
2. **Depth.** Two or three fingers fit between the cushion and the back of each knee.
3. **Footplates.** The thighs rest evenly along the cushion and the feet are fully supported.
4. **Armrests.** The forearms rest with the shoulders level, neither hitched nor dropped.
5. **Back.** It supports as much trunk as is needed, and leaves the shoulder blades free for someone who pushes.

## What a poor fit looks like

Footplates that are too high lift the thighs and send their share of the load back to the sitting bones. Too low, and the person slides forward to find them. A seat that is too wide lets the pelvis drift to one side while the trunk leans to the other armrest.

Finish by watching the person move: push, reach, transfer and go through their narrowest door. Record the final settings, so the chair can be put back after a repair.`,
      question(
        'After a thinner cushion is fitted, you can slide a hand under both thighs near the knee. What has happened?',
        wrong('The seat has become too deep', 'Depth has not changed. Look at the heights.'),
        right(
          'The footplates are now too high',
          'The pelvis dropped and the feet did not. Lower the plates until the thighs take load, and recheck ground clearance.',
        ),
        wrong('Nothing that matters', 'Unloaded thighs mean more pressure under the sitting bones.'),
      ),
      `## Try it

Sit in a wheelchair with your hands under your sitting bones while a colleague lifts your feet by 5 cm. Notice how much the load changes.`,
    ),
  ],
};
