import { diagram, lesson, question, right, wrong, type WrittenCourse } from './writing';

export const propelling: WrittenCourse = {
  title: 'Setting up a manual wheelchair',
  kind: 'module',
  subject: 'mobility',
  cpdHours: 1,
  badgeId: 'mobility',
  cover: 'propelling',
  summary:
    'Small adjustments decide how hard a chair is to push. Set the axle and seat height, teach an efficient stroke, and look after the shoulders.',
  lessons: [
    lesson(
      'Where the axle goes',
      20,
      `A full-time wheelchair user asks their shoulders to do the work of hips, many hundreds of times a day. Shoulder pain is common, and it threatens transfers as well as mobility. The position of the rear axle is the adjustment that changes this work the most.

## Forwards and backwards

Moving the axle forward puts more weight over the large wheels and less on the castors. The chair rolls and turns more easily, the hand reaches more of the rim, and the castors lift more readily over a lip. The price is that the chair tips backwards more easily.`,
      diagram(
        'axlePosition',
        'Two chairs with a dotted line dropped from the shoulder. With the axle well behind the line, the man reaches back for the rim. With the axle under it, his hand falls on the top of the rim.',
      ),
      `Bring the axle as far forward as the person can safely control. Move it about a centimetre at a time, with anti-tip wheels fitted and someone standing behind. Test on a ramp, and with the bag that usually hangs on the back. A person with leg amputations has less weight in front, and generally needs the axle further back.

## Up and down

With the hand at the top of the rim, aim for an angle of about 100° to 120° between upper arm and forearm. As a quick check, the fingertips of a hanging arm reach the hub. Changing axle height also changes the seat angle, so square the castors and reset the brakes afterwards.`,
      question(
        'You move the axle 2 cm forward. What must you check before the client leaves?',
        right(
          'Rearward stability on a slope, and the brakes',
          'The chair is now easier to tip, and the tyre has moved in relation to the brake.',
        ),
        wrong('Only that it feels easier to push', 'It will, but that gain is traded against stability.'),
        wrong('The width of the seat', 'Moving the axle forward does not change the width.'),
      ),
      `## Try it

With a spotter, push an adjustable chair along the same corridor at two axle positions. Count your strokes each time.`,
    ),
    lesson(
      'An efficient push',
      20,
      `Left to work it out alone, many people push with short, quick jabs at the top of the rim. Each one starts with a jolt, and it takes a great many to get anywhere.

## Long and smooth

- Reach back and meet the rim at about the speed it is already moving.
- Push through a long arc, building the force gradually.
- Let go, and let the hand swing back low, below the rim.
- Allow the chair to glide before the next stroke.

Seen from the side, the hand draws a loop. The same speed then takes fewer strokes and lower peaks of force. Hills are the exception: lean forward and use shorter strokes, so the chair has no time to roll back.

## Skills are part of the prescription

Turning in a tight space, opening a door, crossing a side slope and lifting the castors over a threshold can all be taught. Practise in short sessions, with a spotter behind for anything that could tip the chair, and move to the person’s own streets as soon as you can.

## Measure it

Mark out ten metres. Record the time and the number of strokes at a comfortable pace, before and after each change. Two numbers and a short video make a strong case in a funding report.`,
      question(
        'After coaching, a client covers ten metres in the same time with six strokes instead of ten. What does that suggest?',
        wrong(
          'No change, as the speed is the same',
          'Speed is only half of the picture. Count the repetitions.',
        ),
        right(
          'Longer strokes, and less repetition for the shoulders',
          'Over a day, that is hundreds of strokes saved.',
        ),
      ),
      `## Try it

Film a colleague pushing, from the side. Trace the path of the hand, give one cue only, and film again.`,
    ),
    lesson(
      'When a chair is hard to push',
      20,
      `When someone says that they are getting weaker, check the chair before you agree. Resistance creeps up so slowly that people blame themselves.

## A five-minute check

1. **Tyres.** Use a gauge, and inflate to the pressure on the sidewall. A tyre can feel firm at half its pressure. Soft tyres also stop the brakes holding.
2. **Castors.** Spin each one. Hair wound around the axle is the usual reason that it stops early.
3. **Tracking.** Roll the empty chair across a level floor. If it veers, look for uneven tyres, a dragging brake or a bent fork.
4. **Flutter.** Castors that shake at speed may be loose, worn or no longer vertical at the stem.
5. **Upholstery.** A sagging seat rolls the thighs inward and unsettles the pelvis.

## Choices that matter

Small, hard castors turn quickly indoors and catch on rough ground. Larger, wider ones cope with grass and gravel. Solid tyres never puncture, but usually roll less easily and ride harder than well-inflated ones.

If a well-set-up chair still leaves the person too sore or tired to do what they travelled for, discuss power assistance early. It is a way of keeping shoulders for the things that only shoulders can do.`,
      question(
        'A chair has become heavy to push and now creeps during transfers. What single fault explains both?',
        wrong('Hair in the castors', 'That adds drag, but does not affect the brakes.'),
        wrong('An axle set too far back', 'That would have been so from the first day.'),
        right('Soft tyres', 'They add rolling resistance, and the brake has nothing firm to press against.'),
      ),
      `## Try it

Run the five checks on a chair in your loan pool. Turn them into a card that a client could keep on the fridge.`,
    ),
  ],
};
