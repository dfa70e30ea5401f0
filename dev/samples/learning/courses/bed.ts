import { diagram, lesson, question, right, wrong, type WrittenCourse } from './writing';

export const bed: WrittenCourse = {
  title: 'Positioning in bed, day and night',
  kind: 'module',
  subject: 'pressure',
  cpdHours: 1,
  badgeId: 'bed_positioning',
  cover: 'night',
  summary:
    'Protect the sacrum and heels, choose between reactive and active mattresses, and plan nights that let everyone in the house sleep.',
  lessons: [
    lesson(
      'Where the load goes',
      20,
      `Someone with a carefully prescribed wheelchair may spend half of every day in a bed that nobody has assessed. On the back, load gathers at the head, shoulder blades, elbows, sacrum and heels. On the side, it moves to the ear, shoulder, hip, knees and ankles.`,
      diagram(
        'lyingSites',
        'A man lying on his back, with marks at the back of the head, shoulder blade, elbow and sacrum. A pillow along his calves holds his heels clear of the mattress.',
      ),
      `## Float the heels

The heel is a sharp curve of bone with very little over it, and its blood supply is often poor. A soft mattress may not be enough. Support the whole length of the calf so that the heel touches nothing, with the knee slightly bent and no pressure on the Achilles tendon. If the legs will not stay on a pillow, consider an offloading boot, and check the skin under it.

## Sitting up in bed

Raising the head of the bed makes the body slide towards the foot, shearing the tissue over the sacrum. Keep it as low as the person’s breathing, swallowing and feeding allow; about 30° or less is a common aim. Line the hips up with the bend in the bed, and raise the knee section first.`,
      question(
        'How do you know that a heel is offloaded?',
        wrong('It rests on a soft pillow', 'That is cushioning. The heel is still carrying load.'),
        right(
          'You can pass a hand between it and the bed',
          'Check again later, since pillows flatten and legs move.',
        ),
        wrong('It is in a sheepskin bootee', 'That may reduce rubbing, but it does not take the weight off.'),
      ),
      `## Try it

Lie on an adjustable bed and have the head raised with the knee section flat. Notice the drag on your back. Start again with the knees raised first.`,
    ),
    lesson(
      'Choose the mattress',
      20,
      `A **reactive** surface, such as high-specification foam or static air, spreads load by letting the body sink in. An **active** surface, such as an alternating air mattress, changes where the load falls by inflating and deflating its cells in turn.

A good reactive mattress is the usual starting point for a person at risk. Consider an active one when they cannot be repositioned often enough, or when the skin is deteriorating despite good care. Neither removes the need to move.

## Beyond the risk score

- **Weight.** Check the minimum as well as the maximum, and how the pump is set.
- **Movement.** A soft or moving surface can take away someone’s ability to roll or sit on the edge.
- **Sleep.** Some people cannot tolerate the noise or the motion.
- **Power.** Ask what happens in an outage, and who would hear the alarm.
- **Height.** An overlay raises the sleeping surface, which changes transfers and lowers the effective height of any rail.

## Mind the gaps

Mattress, frame, rails and bed poles form one system. A gap between any two can trap a head, neck or chest, and the edge of an air mattress compresses. Assess entrapment again whenever one part changes.`,
      question(
        'After changing to an alternating mattress, a client can no longer roll himself. What should you do?',
        wrong(
          'Nothing, as the mattress now does the work',
          'He has lost independence, and his own best protection.',
        ),
        right(
          'Reconsider whether a firmer, reactive surface would serve him better',
          'Weigh what the surface adds against the movement that it takes away.',
        ),
      ),
      `## Try it

Find the instructions for a mattress that you often prescribe. Look up its weight range and what to do in a power cut.`,
    ),
    lesson(
      'Repositioning that people can keep up',
      20,
      `A turning schedule that exhausts the only carer will not last. Set the interval for the individual, from their skin, their own movement, the mattress and their goals. Then test it with skin checks, and shorten it if marks persist.

## The 30° side-lying position

Lying fully on the side puts the body’s weight on the point of the hip. Tipping only about 30° rests it on the fleshy part of the buttock.

1. Place a wedge or pillow behind the back, ending above the sacrum.
2. Support the upper leg along its length, so that knees and ankles do not touch.
3. Ease the lower shoulder forward.
4. Slide a hand in to check that the sacrum is free.

## Move without dragging

Use slide sheets to move someone up the bed, with the bed at the carers’ working height, and take them out afterwards unless they are designed to stay. Check that no tubing or creases lie underneath.

## Protect shape as well as skin

Knees that fall to the same side every night gradually twist the pelvis and spine. Gentle support towards a symmetrical position can help to preserve the posture needed for sitting. Introduce it slowly, and consider breathing, reflux, overheating and whether the person can call for help.`,
      question(
        'Why is 30° preferred to lying fully on the side?',
        right(
          'It avoids direct load on both the sacrum and the point of the hip',
          'The weight rests on the soft tissue between them.',
        ),
        wrong(
          'It means that no more turns are needed',
          'Any position becomes a risk if it is held for long enough.',
        ),
      ),
      `## Try it

Position a colleague at 30° with household pillows. Come back in ten minutes and see what has moved.`,
    ),
  ],
};
