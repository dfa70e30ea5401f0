import type { Template } from '../template';

export const mobility: Template = {
  area: 'mobility',
  title: 'Mobility screen (unvalidated)',
  items: [
    {
      key: 'bed_mobility',
      label: 'Rolling and sitting up in bed',
      kind: 'choice',
      options: [
        { label: 'Manages alone, with or without equipment', points: 0 },
        { label: 'Needs prompts or someone nearby', points: 1 },
        { label: 'Needs one person’s help', points: 2 },
        { label: 'Needs two people', points: 3 },
      ],
    },
    {
      key: 'transfers',
      label: 'Moving between bed, chair and toilet',
      kind: 'choice',
      options: [
        { label: 'Manages alone, with or without equipment', points: 0 },
        { label: 'Needs prompts or someone nearby', points: 1 },
        { label: 'Safe with hands-on help or a hoist', points: 2 },
        { label: 'Current method endangers the client or carer (red flag)', points: 12 },
      ],
    },
    {
      key: 'indoors',
      label: 'Getting around indoors, walking or wheeling',
      kind: 'choice',
      options: [
        { label: 'Reaches every room needed', points: 0 },
        { label: 'Reaches them slowly or with effort', points: 1 },
        { label: 'Needs help to reach some', points: 2 },
        { label: 'Relies on someone for every trip', points: 3 },
      ],
    },
    {
      key: 'community',
      label: 'Getting out and about',
      kind: 'choice',
      options: [
        { label: 'Goes wherever they wish', points: 0 },
        { label: 'Avoids some surfaces or distances', points: 1 },
        { label: 'Goes out only with help', points: 2 },
        { label: 'Wants to go out but cannot', points: 3 },
      ],
    },
    {
      key: 'falls',
      label: 'Falls or wheelchair tips in the past 12 months',
      kind: 'choice',
      options: [
        { label: 'None', points: 0 },
        { label: 'Near misses only', points: 1 },
        { label: 'One, without injury', points: 2 },
        { label: 'Two or more, or any with injury', points: 3 },
        { label: 'A fall with a head knock or blackout, not yet medically checked (red flag)', points: 12 },
      ],
    },
    {
      key: 'stamina',
      label: 'Tiredness, pain or breathlessness on the move',
      kind: 'choice',
      options: [
        { label: 'No effect on the day', points: 0 },
        { label: 'Needs extra rests', points: 1 },
        { label: 'Gives up some activities', points: 2 },
        { label: 'Limits basic self-care', points: 3 },
      ],
    },
    {
      key: 'aid_fit',
      label: 'Current mobility aid',
      kind: 'choice',
      options: [
        { label: 'Suits the client, or none is needed', points: 0 },
        { label: 'Needs adjustment or servicing', points: 1 },
        { label: 'Needed but missing, unsuitable or unused', points: 3 },
      ],
    },
    {
      key: 'safe_use',
      label: 'Handling brakes, speed and obstacles',
      kind: 'choice',
      options: [
        { label: 'Consistently safe', points: 0 },
        { label: 'Needs an occasional reminder', points: 1 },
        { label: 'Needs someone watching throughout', points: 3 },
      ],
    },
    {
      key: 'home_access',
      label: 'Getting in and out of home',
      kind: 'choice',
      options: [
        { label: 'No barriers', points: 0 },
        { label: 'Manages with difficulty', points: 1 },
        { label: 'Needs help, which is at hand', points: 2 },
        { label: 'Could not get out in an emergency with the help available (red flag)', points: 12 },
      ],
    },
    {
      key: 'recent_change',
      label: 'Change in mobility over 3 months',
      kind: 'choice',
      options: [
        { label: 'Same or better', points: 0 },
        { label: 'Slowly getting worse', points: 3 },
        { label: 'Sudden unexplained decline: seek medical advice today (red flag)', points: 12 },
      ],
    },
    { key: 'mobility_goals', label: 'Where the client wants to be able to go', kind: 'text' },
  ],
  bands: [
    { min: 0, max: 2, label: 'Few mobility concerns recorded' },
    { min: 3, max: 11, label: 'Plan a mobility review' },
    { min: 12, max: 66, label: 'Priority mobility review' },
  ],
};
