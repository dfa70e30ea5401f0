import type { Template } from '../template';

export const pressure: Template = {
  area: 'pressure',
  title: 'Pressure care screen (unvalidated)',
  items: [
    {
      key: 'skin_now',
      label:
        'Skin over bony areas and under devices (on darker skin, also feel for heat, firmness or swelling)',
      kind: 'choice',
      options: [
        { label: 'No changes', points: 0 },
        { label: 'Marks that fade within 30 minutes', points: 1 },
        { label: 'Not checked', points: 3 },
        { label: 'Lasting change, blister or open skin (red flag)', points: 12 },
      ],
    },
    {
      key: 'past_injury',
      label: 'Earlier pressure injuries',
      kind: 'choice',
      options: [
        { label: 'None known', points: 0 },
        { label: 'Healed over a year ago, with no scar', points: 2 },
        { label: 'Healed within the past year, or left a scar', points: 3 },
      ],
    },
    {
      key: 'position_changes',
      label: 'Changing position by day and night',
      kind: 'choice',
      options: [
        { label: 'Moves freely without help', points: 0 },
        { label: 'Needs help, and reliably gets it', points: 1 },
        { label: 'Help is sometimes missed', points: 2 },
        { label: 'Often in one position for over 4 hours', points: 3 },
      ],
    },
    {
      key: 'feeling',
      label: 'Noticing pressure discomfort',
      kind: 'choice',
      options: [
        { label: 'Notices it and acts or asks', points: 0 },
        { label: 'Notices it only sometimes', points: 2 },
        { label: 'Cannot notice it or cannot tell anyone', points: 3 },
      ],
    },
    {
      key: 'damp_skin',
      label: 'Damp skin',
      kind: 'choice',
      options: [
        { label: 'Seldom damp', points: 0 },
        { label: 'Damp at times and dried promptly', points: 1 },
        { label: 'Damp for long spells', points: 3 },
      ],
    },
    {
      key: 'food_fluid',
      label: 'Food, drink and weight',
      kind: 'choice',
      options: [
        { label: 'Eating and drinking as usual', points: 0 },
        { label: 'Taking less than usual', points: 1 },
        { label: 'Losing weight without meaning to', points: 3 },
      ],
    },
    {
      key: 'dragging',
      label: 'Dragging of skin during moves',
      kind: 'choice',
      options: [
        { label: 'None seen or reported', points: 0 },
        { label: 'On some days', points: 1 },
        { label: 'Every day', points: 3 },
      ],
    },
    {
      key: 'bed_surface',
      label: 'Mattress',
      kind: 'choice',
      options: [
        { label: 'Suitable and working', points: 0 },
        { label: 'Worn, or settings need checking', points: 1 },
        { label: 'Does not meet current needs', points: 3 },
        { label: 'Deflated, or the client sinks to the base (red flag)', points: 12 },
      ],
    },
    {
      key: 'seat_surface',
      label: 'Cushion or usual chair',
      kind: 'choice',
      options: [
        { label: 'Suitable and working, or does not sit out of bed', points: 0 },
        { label: 'Worn, or set-up needs checking', points: 1 },
        { label: 'Does not meet current needs', points: 3 },
        { label: 'Deflated, or the client sinks to the base (red flag)', points: 12 },
      ],
    },
    {
      key: 'skin_checks',
      label: 'Routine skin checks',
      kind: 'choice',
      options: [
        { label: 'Daily, or not needed', points: 0 },
        { label: 'Needed, but done only on some days', points: 1 },
        { label: 'Needed, but nobody does them', points: 3 },
      ],
    },
    { key: 'pressure_notes', label: 'Sites of concern and agreed actions', kind: 'text' },
  ],
  bands: [
    { min: 0, max: 2, label: 'Few pressure care concerns recorded' },
    { min: 3, max: 11, label: 'Review the plan and complete a validated risk assessment' },
    { min: 12, max: 57, label: 'Priority skin and equipment review' },
  ],
};
