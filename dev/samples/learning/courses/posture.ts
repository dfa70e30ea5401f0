import { diagram, lesson, question, right, tiltVideo, wrong, type WrittenCourse } from './writing';

export const posture: WrittenCourse = {
  title: 'Foundations of seated posture',
  kind: 'course',
  subject: 'seating',
  cpdHours: 2,
  badgeId: 'seating',
  cover: 'posture',
  summary:
    'Read a seated posture from the pelvis up, find out on the plinth what can change, and turn what you find into supports that help someone get on with their day.',
  lessons: [
    lesson(
      'Start with the person’s day',
      20,
      `A seat is for doing things. Before you look at a pelvis, find out what the person needs to do while sitting, for how long, and what gets in the way. A perfectly symmetrical posture that stops someone reaching their cup will be abandoned within the week.

## Ask about all 24 hours

- **Time.** When do they get into the chair, and when do they leave it? Where else do they sit or lie?
- **Tasks.** Eating, work, driving, toileting and transfers each ask something different of the seat.
- **Comfort.** Where does it hurt, and how long after sitting down does that begin?
- **Skin.** Has there ever been a pressure injury? Can they feel pressure, and move away from it?
- **Change.** Is their weight, strength or condition likely to alter over the life of the equipment?

Ask who else should be part of the conversation. Family, whānau and support workers often know what happens at four in the afternoon, when the clinic is closed.

## Look before you touch

Watch the person as they arrive, before anyone straightens them up. Look from the front, the side and above. Then read the equipment: a flattened corner of a cushion, one worn armrest or a rolled towel tucked beside the hip is a record of months of sitting.`,
      question(
        'A client sits well at a 9 am appointment, but her daughter says she is “all over the place” by dinner. What is the most useful next step?',
        wrong(
          'Record that her posture is satisfactory',
          'You have seen her at her freshest. The seat has to work for the whole day.',
        ),
        right(
          'See her late in the day, or ask for photographs with her consent',
          'Fatigue and time in the chair reveal what a morning visit hides.',
        ),
        wrong(
          'Add a chest harness',
          'You do not yet know what moves first, or why. A strap may only hide the cause.',
        ),
      ),
      `## Try it

Think of someone you have seen recently. Sketch their 24 hours as a line, marking each surface they sit or lie on. Then write two goals in their own words, each with something you could observe, such as *eat lunch without being pulled back up the chair*.`,
    ),
    lesson(
      'Read the pelvis',
      25,
      `The pelvis is the base on which the spine and head are stacked. When it moves, everything above it compensates to keep the eyes level. That is why a problem at the head so often has its answer at the seat.

With consent, find the two anterior superior iliac spines (ASIS) at the front and the two posterior superior iliac spines (PSIS) at the back. Compare them in three directions.`,
      diagram(
        'pelvicTilt',
        'Three side views of a seated woman. With the pelvis rolled back, her spine rounds and her head moves forward. In neutral, her ear, shoulder and hip line up. With it rolled forward, her lower back arches.',
      ),
      `## Three directions

1. **Tilt**, seen from the side. In posterior tilt the ASIS rise above the PSIS, the lumbar curve flattens, and load moves towards the sacrum and coccyx. In anterior tilt the ASIS drop well below the PSIS.
2. **Obliquity**, seen from the front. One ASIS is lower, and the sitting bone on that side usually carries more load. It is commonly named for the lower side.
3. **Rotation**, seen from above. One ASIS is further forward, which can make one thigh look longer than the other.

Naming habits vary between services, so write what you found: *left ASIS 2 cm lower than right* cannot be misread.

## Ask why

Posterior tilt has many causes. A seat that is too deep pushes the calves forward. Tight hamstrings pull the sitting bones towards the knees. A hip that cannot flex enough borrows the movement from the spine. A person with a weak trunk may slump on purpose, because it feels safer. Each needs a different answer.`,
      question(
        'The left ASIS sits 2 cm lower than the right. Where would you check the skin first?',
        right('Under the left sitting bone and hip', 'The lower side usually takes more of the load.'),
        wrong('Under the right sitting bone', 'That side is higher, so it is usually carrying less.'),
        wrong(
          'Behind both knees',
          'Worth a look when a seat is too deep, but obliquity loads the low side of the pelvis.',
        ),
      ),
      `## Try it

Sit on your hands and find your sitting bones. Roll slowly back and feel them slide forward. Now put a folded towel under one side, wait two minutes, and notice what your shoulders and head have done. Repeat with a willing colleague and write the finding in one line.`,
    ),
    lesson(
      'The assessment on the plinth',
      30,
      `Sitting shows what a posture is. Lying down, with gravity taken off the spine, shows what it could be. Use a firm surface: a soft mattress lets the pelvis move without your noticing. Check first for pain, fragile bones, a displaced hip or recent surgery, and never force a joint.

## In lying

1. **Pelvis.** Can you bring it to neutral in each of the three directions? How much force does that take?
2. **Hip flexion.** With the knee bent and your thumb on the ASIS, flex the hip slowly. Stop when the pelvis begins to roll. That is the range available for sitting.
3. **Hamstrings.** Hold the hip at its sitting angle and ease the knee straighter until you feel tension or the pelvis moves. This tells you how far forward the foot can go.
4. **Hip rotation and abduction.** See where the thighs rest when the pelvis is square.
5. **Ankles.** Can the feet come flat with the knees at their sitting angle?

## In sitting

Sit the person on the edge of the plinth with their feet supported, within the ranges you have just found. Have a second person help if balance is poor. Use your hands as trial supports, and note where they are, which way they push and how hard. Your hands are the first draft of the prescription.

## Reducible or not

A **reducible** posture comes towards neutral with gentle, comfortable force: the seat should support the correction. A **non-reducible** posture does not: the seat should accommodate it and spread the load. Many postures are partly reducible, and the aim is the best position the person can comfortably keep.`,
      question(
        'The pelvis starts to roll back when the hips reach 75° of flexion. The chair has a 90° angle between seat and back. What do you expect?',
        wrong(
          'The hips will stretch to fit the chair',
          'The movement will come from the pelvis and spine, which give way more easily.',
        ),
        wrong('An anterior tilt', 'Running out of hip flexion rolls the pelvis the other way.'),
        right(
          'Sliding forward into posterior tilt',
          'The body finds the missing 15° by sliding. Opening the angle to about 105° respects the range.',
        ),
      ),
      `## Try it

With a colleague on a plinth, find the point at which the pelvis first moves during hip flexion. Measure it three times on each side. Then swap places, and notice how different slow, explained handling feels.`,
    ),
    lesson(
      'From findings to supports',
      25,
      `Describe what the seat must do before you name a product. *Support the back of the pelvis to limit posterior tilt* can be met by several back supports, and gives you a way to judge each one.

Work from the base upwards: pelvis, thighs and feet, then trunk, then arms and head. Look again after each change, because a stable pelvis often removes the need for something higher up.

## Three points of control

One pad on the side that someone leans towards only gives them something to fold over. A reducible sideways curve needs one force on the outside of the curve, and two opposing it from above and below.`,
      diagram(
        'threePoints',
        'A trunk seen from behind, curving to the left. One support (A) presses just below the apex of the curve. Two oppose it from the right, at the upper trunk (B) and at the pelvis (C).',
      ),
      `Make each contact as broad as function allows, and keep the upper support well clear of the armpit. If correction needs more force than your hand can comfortably hold, it is probably more than the skin will tolerate all day.

## Let gravity help

A person who cannot stay upright against gravity may sit easily when the whole seat is tipped back a little. The angles at the hips and knees stay the same, so the supports stay where you put them.`,
      tiltVideo,
      `A pelvic belt holds a position that the seat has already made possible. It cannot make up for the wrong depth or angle, and a loose belt or a chest harness used without one can strangle a person who slides. If a strap is there to stop someone moving rather than to help them function, it may be a restrictive practice, with rules of its own.`,
      question(
        'A client leans to the right despite a right trunk support. His pelvis is oblique and reducible. What comes first?',
        right(
          'Level and steady the pelvis, then look at the trunk again',
          'The trunk is responding to its base. Correct that, then add opposing supports if they are still needed.',
        ),
        wrong(
          'Move the trunk support up into the armpit',
          'That risks pressure on nerves and blood vessels, and leaves the cause alone.',
        ),
        wrong('Add a head support', 'The head is the last link in the chain. Begin at the pelvis.'),
      ),
      `## Try it

Rule three columns: finding, what the seat must do, and feature. Fill in three rows for a client you know, without using a brand name.`,
    ),
    lesson(
      'Trial, record and review',
      20,
      `Ten minutes in a showroom tells you that a seat fits. It does not tell you that it works. Where you can, trial it at home, through the tasks that the goals name and with the people who will position the person each morning.

## What to check in a trial

- Posture just after positioning, and again after an hour or more
- Skin over the bony points and under every new support
- Breathing, voice, swallowing and line of sight
- Reach, propulsion and transfers
- Doorways, tables and the vehicle
- Whether a support worker can set it up correctly without you

Build up sitting time gradually, with a skin check after each spell. A mark that does not fade once the pressure is off is a reason to stop and reassess. On darker skin, feel for warmth, firmness or swelling as well as looking for a change of colour.

## Write the chain of reasoning

A funder who has never met the person should be able to follow each link: the **goal**, the **finding** that stands in its way, the **feature** that answers the finding, and the **result** in the trial. Say what else you tried, including a cheaper option, and why it fell short.

## Plan the review

Set a date before you leave, and say what should bring it forward: a skin mark, new pain, a change in weight, a hospital stay or a return of sliding.`,
      question(
        'Which sentence best supports a request for a contoured back support?',
        wrong(
          'It is the best back support on the market',
          'That is about the product. A funder needs to know about this person.',
        ),
        wrong('She has poor posture and needs more support', 'It names no goal, finding or result.'),
        right(
          'With it she stayed upright through a meal and fed herself; with the sling back she needed repositioning twice',
          'It ties the feature to a goal, and compares it with the alternative.',
        ),
      ),
      `## Try it

Take one row from the table you made in the last lesson and write it as four sentences: goal, finding, feature, result. Then note one thing you will do differently at your next seating assessment. It will make a good reflection for your CPD log.`,
    ),
  ],
};
