import { diagram, lesson, question, right, wrong, type WrittenCourse } from './writing';

export const hoisting: WrittenCourse = {
  title: 'Hoists, slings and safe transfers',
  kind: 'course',
  subject: 'transfer',
  cpdHours: 1.5,
  badgeId: 'transfers',
  cover: 'hoisting',
  summary:
    'Match the transfer to the person on their hardest day, choose a hoist and sling that work in the room, and leave a plan that any carer can follow.',
  lessons: [
    lesson(
      'Choose the transfer',
      20,
      `The right transfer uses everything the person can do, and asks no one to lift them. Assess four things together: the **person**, the **task**, the **place** and the **people helping**.

## From least help to most

1. **Standing with a rail or frame**, for someone who takes their weight and can step.
2. **A transfer board**, for someone with sitting balance and arm strength, between surfaces of similar height.
3. **A non-powered standing aid**, for someone who can pull up to stand but cannot step.
4. **A standing hoist**, for someone who takes some weight through their legs, has trunk control and can follow the steps.
5. **A full hoist**, for someone who cannot reliably do those things.

Ability changes through the day with fatigue, pain and medication. A plan can name two methods, provided it gives carers a simple test for choosing between them.

Ask how the person feels about it. Being hoisted can be frightening and exposing, and there may be cultural expectations about who helps and about touching the head. Those belong in the assessment as much as weight does.`,
      question(
        'In a standing hoist, a client hangs from the sling with it riding up under her arms. What does that tell you?',
        wrong(
          'The sling should be tighter',
          'Check the fit, but a tighter sling cannot make up for legs that are not taking weight.',
        ),
        right(
          'She is not taking enough weight for this method',
          'Lower her, and reassess. Hanging can injure the shoulders, and she could slip through.',
        ),
        wrong('The lift should be quicker', 'Speed adds risk and leaves the cause alone.'),
      ),
      `## Try it

List every transfer that one of your clients makes in a day, including the car and the floor after a fall. Mark those you have actually watched.`,
    ),
    lesson(
      'The hoist and the room',
      25,
      `A mobile hoist lifts a person between two surfaces that are close together. It is not meant for travelling through the house.`,
      diagram(
        'hoistParts',
        'A woman in a mobile hoist. The boom (A) carries the spreader bar (B), from which the sling (C) hangs. The mast (D) stands on a wheeled base (E) that reaches under her.',
      ),
      `## Measure before you order

- **Under the bed.** The legs of the base need clearance, free of cables and the bed’s own mechanism.
- **Around the chair.** The base must open wide enough for the wheelchair and the favourite recliner.
- **Height.** The person must clear the mattress, including any overlay. If the plan covers falls, the boom must also reach the floor.
- **Turning space.** Allow for the carers as well as the hoist.
- **Flooring.** Turning a loaded hoist on thick carpet takes a great deal of force.

The hoist, spreader bar and sling each have a safe working load. **The lowest of them is the limit.**

## When to look up

A ceiling hoist needs no floor space and takes far less effort to move. A single track serves fixed points, while a room-covering system reaches almost anywhere. It needs a structural check and the owner’s consent; a freestanding gantry can suit a rented home.`,
      question(
        'A hoist is rated to 180 kg, its spreader bar to 200 kg and the sling to 150 kg. What is the most it may lift?',
        wrong('200 kg', 'The strongest part does not protect the weakest.'),
        wrong('180 kg', 'That is the hoist alone. The sling carries the same load.'),
        right('150 kg', 'The lowest rating in the system is the limit.'),
      ),
      `## Try it

Draw a client’s bedroom to scale, and move a paper cut-out of the hoist’s base from bed to chair. Mark where each carer would stand.`,
    ),
    lesson(
      'Choose and fit the sling',
      25,
      `The sling decides whether a lift feels secure. Sizes are not consistent between makers, so use the maker’s own chart, and confirm with a trial lift.

## Common kinds

- A **general-purpose sling** has divided legs and can be fitted and removed in sitting. Add head support if head control is at all unreliable.
- A **toileting sling** leaves clothing within reach, but supports much less. It needs good trunk and head control.
- A **full-body sling** spreads the load widely, and is usually fitted in lying.
- An **in-chair sling** is made of thin, stretchy fabric for when removal is not practical. Consider its effect on the cushion beneath.

Loop slings go on bars made for loops, and clip slings on bars made for clips. They are never interchangeable. Where sling and hoist come from different makers, confirm and record that they are compatible.

## Position with the loops

Shorter shoulder loops with longer leg loops sit the person up, which suits landing in a chair. Longer shoulder loops lay them back, which suits the bed. Match left and right.

## Before every lift

Look for fraying, loose stitching, tears and cracked clips. If the label cannot be read, neither can the size or the safe load: take the sling out of use.`,
      question(
        'During a trial lift, a client’s bottom sinks through the opening and his knees rise to his chest. What is the likely cause?',
        right(
          'The sling is too large, or offers too little support',
          'Lower him straight away, and check the size, the kind and how far down his back it was placed.',
        ),
        wrong('The hoist is too tall', 'The height of the hoist does not change how the sling holds him.'),
      ),
      `## Try it

With trained colleagues, be hoisted yourself on two different loop settings. Note what you wanted to be told, and when.`,
    ),
    lesson(
      'The lift and the plan',
      20,
      `## The same steps every time

1. Explain, and get agreement. Put the destination in place first.
2. Check the battery, the sling and the path. Raise the bed to a working height.
3. Fit the sling smoothly, minding catheters and feeding tubes.
4. Steady the spreader bar as it comes near the face, and attach the straps.
5. Raise until the straps are taut and the person is still supported. **Stop, and check every attachment.**
6. Lift only as high as needed. Move the hoist by its handles, never by the person or the boom.
7. Lower with the pelvis well back in the seat, and remove the sling without dragging.

Follow the maker’s instructions about brakes. Many mobile hoists are designed to lift with the castors free, so that the base can settle under the load. Never leave someone alone in a hoist.

## A plan that gets used

Keep it to one page, with photographs. Name the hoist, the sling and its size, the loops by colour, and the number of carers that your risk assessment calls for. Say when to stop and whom to ring. Then watch each carer do the transfer, including the emergency lowering.`,
      question(
        'When is the best moment to find a loop that is not fully on its hook?',
        wrong('Once the person is clear of the bed', 'By then, a loop that slips means a fall.'),
        right(
          'With the straps taut and the person still on the bed',
          'Tension shows up a badly seated loop while it is still harmless.',
        ),
      ),
      `## Try it

Give one of your transfer plans to a colleague who does not know the client. Every question they ask is a line that is missing.`,
    ),
  ],
};
