import { diagram, lesson, question, right, tiltVideo, wrong, type WrittenCourse } from './writing';

export const tilting: WrittenCourse = {
  title: 'Power seating: tilt and recline',
  kind: 'module',
  subject: 'mobility',
  cpdHours: 1,
  badgeId: 'powered_mobility',
  cover: 'tilting',
  summary:
    'What each powered seat function does to the body, the order in which to use them, and how to make them part of someone’s day.',
  lessons: [
    lesson(
      'Two different movements',
      20,
      `**Tilt** turns the whole seat as one piece. The angles at the hips and knees stay the same, and the person stays in contact with their supports. **Recline** opens the angle between seat and back, so the hips extend while the seat stays level.`,
      diagram(
        'seatFunctions',
        'The same power chair three times. Upright, the seat is level. In tilt, seat, back and footplates rotate together. In recline, only the back moves.',
      ),
      `## Tilt suits a person who

- cannot shift their own weight
- tires, and falls forward or sideways when upright
- relies on closely shaped supports that must stay aligned

## Recline suits a person who

- needs to lie back for catheter care or to adjust clothing
- gets relief from changing the angle of the hips
- needs to rest without transferring to bed

## The catch with recline

The back support and the human hip do not pivot about the same point. As the back opens, it slides along the trunk, dragging on the skin and moving the side and head supports. On the way up, it can push the pelvis forward. Mechanisms that let the back glide reduce this, but check it with the person in the chair. Opening the hips can also set off extensor spasms.`,
      question(
        'A client has custom-moulded seating and cannot shift her weight. Which function is the better starting point?',
        right('Tilt', 'It moves load while keeping her in the shape that was moulded for her.'),
        wrong(
          'Recline',
          'The back would move in relation to her trunk, putting its contours in the wrong places.',
        ),
      ),
      `## Try it

Put a strip of tape on a colleague’s shoulder and another level with it on the back support. Recline the chair fully and measure the gap. Repeat with tilt.`,
    ),
    lesson(
      'How far, and in what order',
      20,
      `Small tilts are good for comfort and stability, but take little load off the sitting bones. Useful relief generally needs about 30° or more, and adding recline increases it. Tissue also needs time for blood to return: think in minutes rather than seconds.`,
      tiltVideo,
      `## Going back

1. Stop on level ground, with room behind.
2. Tilt first, so gravity holds the pelvis at the back of the seat.
3. Recline, and raise the legs if the hamstrings allow it.

## Coming up

1. Lower the legs and close the recline.
2. Bring the tilt down last.
3. Check the pelvis, clothing and head support.

The person must be able to reach the control at the furthest position. An arm that works well upright may fall away from the joystick when gravity changes direction, leaving them stranded. Elbow supports or a separate switch usually solve it.

No one schedule suits everybody. Agree on a starting routine, then let skin checks tell you whether it is enough.`,
      question(
        'A client ends up sitting on his sacrum after every rest. He brings the tilt down and then raises the back. What would you suggest?',
        wrong('A tighter pelvic belt', 'The belt would be fighting a force that a different order avoids.'),
        right('Raise the back while still tilted', 'Tilt keeps the pelvis in place while the back closes.'),
        wrong(
          'Stop using recline',
          'He would lose its benefits for the sake of a problem that is easily solved.',
        ),
      ),
      `## Try it

Sit in a power chair and tilt to what feels like 30°. Have a colleague measure it. Most of us stop well short.`,
    ),
    lesson(
      'Making it part of the day',
      20,
      `A seat function protects nobody unless it is used. People often tilt a little many times a day, and seldom far enough to unload the skin. Ask why before you repeat the advice.

## Common reasons

- **It feels like falling.** Go through the full range together, with your hand on their shoulder, until it is familiar.
- **They cannot tell how far is enough.** Mark the angle on the frame, or have it stored as a memory position.
- **It is awkward in company.** Find the private moments that the day already has.
- **There is no room.** Check behind the desk, and that knees and feet clear the table.
- **They forget.** Tie it to something that already happens, such as the kettle or the end of a meeting.

## Other functions

Seat elevation brings benches and faces within reach, and lets a transfer run level or downhill. Elevating leg supports change the knee angle, but do little for swelling unless they are combined with tilt and recline to raise the legs towards heart level.

Each function can add weight, cost and seat height. Check the van’s doorway and the dining table before ordering, and justify each one by a task that it makes possible.`,
      question(
        'Which instruction is most likely to be followed?',
        wrong('Tilt regularly for pressure relief', 'It does not say how far, how long or when.'),
        right(
          'When each programme ends, tilt to the yellow mark and stay there for one song',
          'It has a cue, a distance and a duration, all in the person’s own terms.',
        ),
      ),
      `## Try it

Write a three-line tilt routine for a client, using only cues from their own day.`,
    ),
  ],
};
