import { diagram, lesson, question, right, wrong, type WrittenCourse } from './writing';

export const walking: WrittenCourse = {
  title: 'Walking aids that get used',
  kind: 'module',
  subject: 'mobility',
  cpdHours: 0.5,
  badgeId: null,
  cover: 'walking',
  summary:
    'Choose between a stick, a frame and a four-wheeled walker, set it to the right height, and teach the moments at which falls happen.',
  lessons: [
    lesson(
      'Match the aid to the need',
      10,
      `Ask what the aid is for: steadiness, taking weight off a painful leg, or somewhere to rest. Then choose the least that does the job.

- A **stick** gives light support. It usually goes in the hand opposite the weaker leg, and moves forward with that leg.
- A **pick-up frame** is very stable when planted, but has to be lifted at every step.
- A **two-wheeled frame** allows a more continuous walk indoors, and its rear legs grip when weight goes through them.
- A **four-wheeled walker** suits longer distances and offers a seat. It needs the hands and the judgement to work brakes.
- A **forearm walker** takes load through the forearms when wrists or grip cannot.

A new difficulty with walking deserves an explanation as well as equipment. Consider vision, footwear, medicines, blood pressure and strength, and refer on where needed.

Ask, too, how the person feels about being seen with it. An aid that they helped to choose is less likely to live in the hallway cupboard.`,
      question(
        'A client has a painful right hip. In which hand would you first try a stick?',
        right(
          'The left',
          'From the opposite side, it reduces the work of the muscles around the painful hip and keeps a natural arm swing.',
        ),
        wrong('The right', 'Many people expect this, but it tends to make them lean over the painful side.'),
      ),
    ),
    lesson(
      'Set it up',
      10,
      `Have the person stand as tall as is comfortable, in their usual shoes, with their arms hanging loosely. Set the handles level with the crease of the wrist. When they take hold, the elbows will be slightly bent.`,
      diagram(
        'handleHeight',
        'A woman standing behind a four-wheeled walker. A dotted line runs from her wrist crease (A) to the handle (B). Her feet (C) are close to the rear wheels.',
      ),
      `Handles that are too high hitch the shoulders and push the walker away in front. Too low, and the person stoops. The wrist crease is a starting point: watch them walk, then adjust.

## Check the rest

- Seated on the walker, their feet reach the ground.
- They can squeeze both brakes, and lock and release them.
- It fits through the toilet door.
- Whoever puts it in the car can fold and lift it.
- Their weight, with the shopping, is within its limit.`,
      question(
        'A client walks with her arms straight and the walker far ahead of her. What do you check first?',
        wrong('Whether she needs a heavier walker', 'Start with the simplest cause.'),
        right(
          'Handle height, and whether she knows to walk close to it',
          'Her feet should come up between the rear wheels.',
        ),
      ),
    ),
    lesson(
      'Teach the risky moments',
      10,
      `Walking in a straight line is the easy part. Spend your time on starting, stopping and turning, in the person’s own home.

## Standing up and sitting down

1. Lock the brakes.
2. Push up from the chair, rather than pulling on the walker.
3. Stand for a moment before setting off.
4. To sit, back up until the chair touches the legs, lock the brakes and reach back.

## Turning and resting

Turn in small steps, keeping the feet behind the walker and the body facing it. To rest on its seat, lock both brakes on level ground, against a wall if possible. A walker is not a wheelchair: nobody should be pushed along while sitting on it.

## Walk the real routes

Go from bed to toilet with the lighting that they have at night. Go to the letterbox and the clothesline. Look for mats, cords and steps, and for the places where the walker gets left behind.

At each review, check the brakes, wheels and rubber tips. They wear slowly, and nobody notices until they slip.`,
      question(
        'A client’s son pushes her through the shops on the seat of her walker. What do you advise?',
        wrong('It is fine on smooth floors', 'A small lip can stop the wheels and tip her backwards.'),
        right(
          'Stop, and look at a transit wheelchair for longer outings',
          'The habit shows a real need, which deserves equipment made for it.',
        ),
      ),
    ),
  ],
};
