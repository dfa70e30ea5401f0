import { diagram, lesson, question, right, wrong, type WrittenCourse } from './writing';

export const cushions: WrittenCourse = {
  title: 'Pressure, shear and cushion choice',
  kind: 'module',
  subject: 'pressure',
  cpdHours: 1,
  badgeId: 'pressure_care',
  cover: 'cushion',
  summary:
    'How sitting damages tissue, how cushions spread or move the load, and how to choose one that will still be working in six months.',
  lessons: [
    lesson(
      'How sitting injures tissue',
      20,
      `In sitting, much of the body’s weight passes through two small, rounded bones. The soft tissue between them and the seat is squeezed and stretched. That closes small blood and lymph vessels, and strong deformation can damage cells directly. Muscle is more vulnerable than skin, so an injury may begin deep, next to the bone, before anything shows.

## Three things to manage

- **Pressure** acts straight into the surface. Both how much and how long matter.
- **Shear** acts along it. When someone slides, the skin stays with the cover while the skeleton moves on.
- **Heat and moisture** weaken the skin and increase friction.

Tolerance varies. Loss of sensation, poor circulation, poor nutrition, illness and the scar of an earlier injury all lower it. A risk scale helps you to be thorough, but it supports your judgement and does not replace a look at the skin.

## Let the site tell you the cause

Damage over a sitting bone points to sitting. Damage over the sacrum points to lying, or to slumped sitting. Damage at the side of the hip suggests side-lying, a narrow seat or an oblique pelvis.

Redness that does not blanch under a fingertip is already an injury. On darker skin it may not look red at all: compare with the skin nearby for colour, warmth, firmness and pain. Take the load off, and involve a nurse or doctor promptly.`,
      question(
        'A client with a good cushion and an upright posture develops an injury over the sacrum. Where do you look first?',
        wrong('At a more expensive cushion', 'In upright sitting the sacrum carries little load.'),
        right(
          'At the bed and the recliner',
          'Half-sitting loads and shears the sacrum. Follow the person through all 24 hours.',
        ),
      ),
      `## Try it

List every surface that one client sits on in a week. Remember the shower chair, the toilet and the car.`,
    ),
    lesson(
      'How cushions work',
      20,
      `A cushion cannot make anyone lighter. It can spread the load over a larger area, or move it to places that tolerate it better.

**Immersion** is how far the body sinks in. **Envelopment** is how closely the cushion follows its shape. **Offloading** uses a firm contour to carry weight on the thighs and the back of the hips, leaving the sitting bones with little or none.`,
      diagram(
        'immersion',
        'A sitting bone within soft tissue. On a firm, flat surface, one large force meets a small area under the bone. Immersed in a cushion, the same load is shared among many smaller forces.',
      ),
      `## Materials

- **Foam** is light, stable and needs little care. It holds heat, and loses its spring with age.
- **Air cells** immerse and envelop well. They depend on correct inflation, can be punctured, and may feel unsteady in a transfer.
- **Fluid and gel** move with the body, which eases shear. They are heavier, and some fluids need kneading back into place.
- **Honeycomb** is light, airy and washable, but generally allows less immersion.

Many cushions combine a stable foam base with air or fluid under the pelvis.

## The cover counts

A tight cover stretches like a hammock and stops the body sinking in. So does a folded towel, a continence sheet or a sling left underneath. Keep the layers between person and cushion as few and as stretchy as you can.`,
      question(
        'A carer pumps an air-cell cushion until it is firm, “for extra protection”. What is the effect?',
        wrong('Better protection', 'More air means less sinking in.'),
        right(
          'Less immersion, and higher pressure under the bones',
          'The person now sits on top of it. Teach the maker’s hand check.',
        ),
        wrong('None, provided it does not leak', 'Inflation is what makes this kind of cushion work.'),
      ),
      `## Try it

Sit on three kinds of cushion for five minutes each. Reach to the floor and slide off sideways. Rank them for stability and for effort.`,
    ),
    lesson(
      'Choose, check and review',
      20,
      `There is no best cushion, only the best compromise for one person. Weigh five questions.

1. **Skin.** Is there an injury now, or a scar? Can they feel pressure and shift their weight?
2. **Posture.** Does the pelvis need correcting, or accommodating?
3. **Function.** Can they still transfer, reach and push?
4. **Moisture.** Is there a second cover for wash days?
5. **Upkeep.** Who will check it, and will they notice if it is flat or back to front?

## Check it under the person

Follow the maker’s method to make sure that the sitting bones are not resting on the base. Inspect the skin after a short first sitting, then build up the time. Pressure mapping helps to compare cushions and to show someone what leaning forward achieves, but it does not measure shear, and no number on it is a guarantee.

## Movement is still needed

Leaning well forward or to the side unloads the sitting bones and can be held for a couple of minutes. Push-up lifts are usually too brief to help, and are hard on the shoulders.

Review after any change in weight, health or carers, and look at the cushion itself with the cover off.`,
      question(
        'A client at high risk lives alone, has memory loss and sees a different carer most days. What should weigh heavily in your choice?',
        right(
          'Protection that does not rely on daily adjustment',
          'A cushion is only as good as its set-up on an ordinary day.',
        ),
        wrong('The lowest reading on the pressure map', 'That reading was taken just after you set it up.'),
      ),
      `## Try it

Write a label for a cushion in under 25 words: which way it faces, how to check it and whom to ring.`,
    ),
  ],
};
