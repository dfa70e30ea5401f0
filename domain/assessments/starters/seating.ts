import type { Template } from '../template';

export const seating: Template = {
  area: 'seating',
  title: 'Seating screen (unvalidated)',
  items: [
    {
      key: 'sitting_balance',
      label: 'Sitting balance in the current seat',
      kind: 'choice',
      options: [
        { label: 'Steady with both hands free', points: 0 },
        { label: 'Steady until reaching', points: 1 },
        { label: 'Props on one or both arms', points: 2 },
        { label: 'Cannot stay upright', points: 3 },
      ],
    },
    {
      key: 'pelvis',
      label: 'Position of the pelvis',
      kind: 'choice',
      options: [
        { label: 'Level and well back in the seat', points: 0 },
        { label: 'Drifts, and the client corrects it', points: 1 },
        { label: 'Drifts, and someone else corrects it', points: 2 },
        { label: 'Stays tilted or twisted, and the seat does not allow for it', points: 3 },
      ],
    },
    {
      key: 'trunk_head',
      label: 'Trunk and head support',
      kind: 'choice',
      options: [
        { label: 'Well supported all day', points: 0 },
        { label: 'Leans when tired', points: 1 },
        { label: 'Leans most of the time', points: 3 },
        { label: 'Position hinders breathing or swallowing (red flag)', points: 12 },
      ],
    },
    {
      key: 'sliding',
      label: 'Sliding in the seat',
      kind: 'choice',
      options: [
        { label: 'Does not slide', points: 0 },
        { label: 'Needs moving back about once a day', points: 1 },
        { label: 'Needs moving back several times a day', points: 3 },
        { label: 'Has slid out or been caught by a belt in the past 3 months (red flag)', points: 12 },
      ],
    },
    {
      key: 'seat_fit',
      label: 'Seat width and depth',
      kind: 'choice',
      options: [
        { label: 'Both fit', points: 0 },
        { label: 'Poor fit that adjustment can fix', points: 1 },
        { label: 'Poor fit beyond adjustment', points: 3 },
      ],
    },
    {
      key: 'limb_support',
      label: 'Foot and arm support',
      kind: 'choice',
      options: [
        { label: 'Feet and arms are supported', points: 0 },
        { label: 'Either feet or arms lack support', points: 1 },
        { label: 'Both lack support', points: 2 },
      ],
    },
    {
      key: 'comfort',
      label: 'Comfort while seated',
      kind: 'choice',
      options: [
        { label: 'Comfortable for as long as needed', points: 0 },
        { label: 'Some discomfort, with no effect on activities', points: 1 },
        { label: 'Discomfort cuts activities short', points: 2 },
        { label: 'Avoids the seat because of pain', points: 3 },
      ],
    },
    {
      key: 'pressure_relief',
      label: 'Taking weight off the seat',
      kind: 'choice',
      options: [
        { label: 'Does so regularly without help, by any method', points: 0 },
        { label: 'Needs reminders or help, and gets them', points: 1 },
        { label: 'Often goes without', points: 3 },
      ],
    },
    {
      key: 'seat_skin',
      label: 'Skin where it meets the seat',
      kind: 'choice',
      options: [
        { label: 'No marks', points: 0 },
        { label: 'Marks that fade within 30 minutes', points: 1 },
        { label: 'Not checked', points: 3 },
        { label: 'Lasting colour change, blister or open skin (red flag)', points: 12 },
      ],
    },
    {
      key: 'seat_condition',
      label: 'Condition of the seat and cushion',
      kind: 'choice',
      options: [
        { label: 'Good order', points: 0 },
        { label: 'Worn but working', points: 1 },
        { label: 'No longer gives support', points: 3 },
        { label: 'Has a fault that could injure (red flag)', points: 12 },
      ],
    },
    { key: 'seating_goals', label: 'What the client wants to do while seated', kind: 'text' },
  ],
  bands: [
    { min: 0, max: 2, label: 'Few seating concerns recorded' },
    { min: 3, max: 11, label: 'Plan a seating review' },
    { min: 12, max: 65, label: 'Priority seating review' },
  ],
};
