import type { OutlineKey, SectionKey } from '@domain/reports/outlines';

type SampleReport = {
  client: string;
  title: string;
  outline: OutlineKey;
  skus: string[];
  daysAgo: number;
  issued?: boolean;
  sections: Partial<Record<SectionKey, string>>;
};

/** Made-up reasoning about made-up people. */
export const SAMPLE_REPORTS: SampleReport[] = [
  {
    client: 'Margaret Ellery',
    title: 'Tilt wheelchair and pressure cushion',
    outline: 'aged_care',
    skus: ['MOB-104', 'PRE-401'],
    daysAgo: 1,
    issued: true,
    sections: {
      goals:
        'Mrs Ellery wants to stay at the table through Sunday lunch and to get back into her garden. At present she asks to return to bed after about 90 minutes of sitting.',
      function:
        'She has regained some self-care since her stroke, but moves less in the chair and cannot feel pressure on her left side. In her transit chair she slides forward and leans left. Her husband, who is 81, repositions her five or six times a day.',
      options:
        '- **A foam cushion on the present chair.** It would not stop the sliding, and she cannot shift her weight on it.\n- **A lift recliner.** It would be comfortable indoors, but reaches neither the table nor the garden.\n- **Hire.** Her need is permanent, and hire would cost more than purchase within two years.',
      trials:
        'A two-week home trial of the cushion is booked. I will check her skin after one, two and four hours of sitting before confirming the size.',
      recommendation:
        'A tilt-in-space wheelchair with a high-profile air-cell cushion, both 46 × 43 cm. Tilt lets her husband relieve pressure without lifting her, and the lateral supports keep her right hand free for eating.',
      value:
        'The dealer’s quote is attached separately. Without this equipment she is likely to spend most of the day in bed, and to need a second carer for transfers.',
      risks:
        'An under-inflated cushion gives no protection, so her husband will be taught a daily hand check. The pelvic belt is for posture only, and she can undo it herself.',
      review:
        '1. Fit and adjust at delivery.\n2. Check skin and sitting time at two weeks.\n3. Repeat the Braden Scale at three months, or *at once* if redness lasts over 30 minutes.',
    },
  },
  {
    client: 'Dorothy Whitlock',
    title: 'Alternating mattress and heel boots',
    outline: 'aged_care',
    skus: ['PRE-405', 'PRE-406'],
    daysAgo: 8,
    issued: true,
    sections: {
      goals:
        'Mrs Whitlock’s daughter asks that she rest without pain, and be well enough to join the music afternoons.',
      function:
        'She makes no movement of her own in bed and has lost over 4 kg in four months. She now has a pressure injury, despite a foam mattress and regular turns.',
      options:
        'More frequent turns at night were tried, and distressed her. An overlay would raise her above the safe height of the bed rails.',
      recommendation:
        'An alternating air mattress replacement, with offloading boots for both heels. The need is **urgent**.',
      risks:
        'Staff will be shown the CPR valve and the alarms. Boots come off at each turn for a skin check.',
      review: 'Weekly with the wound nurse until the injury has healed.',
    },
  },
  {
    client: 'Callum Reid',
    title: 'Replacement manual wheelchair',
    outline: 'ndis',
    skus: ['MOB-102'],
    daysAgo: 6,
    issued: true,
    sections: {
      goals:
        'Callum’s plan names full-time work and a return to sport. Both depend on a chair that he can load into his car alone.',
      function:
        'He is independent in transfers and pushes about 3 km a day. His hospital loan chair weighs 17 kg, and lifting it across his body has brought on pain in the right shoulder.',
      options:
        'A folding chair costs less, but is heavier and loses more of each push. Power assist is not needed yet.',
      recommendation:
        'A rigid ultralight wheelchair with an adjustable axle and quick-release wheels, set up for efficient pushing and for loading into his car.',
      value: 'It should last five years or more, and removes the need for funded transport to work.',
      risks:
        'Anti-tips stay fitted until he has finished wheelchair skills training. No restrictive practice is involved.',
      review: 'Two hours for fitting and four for skills training, then a review at three months.',
    },
  },
  {
    client: 'Sione Fonua',
    title: 'Heavy-duty wheelchair',
    outline: 'general',
    skus: ['MOB-105'],
    daysAgo: 19,
    issued: true,
    sections: {
      function:
        'Mr Fonua must keep weight off his foot, and cannot do so on a frame for more than a few steps. He has not been to church for four months.',
      recommendation: 'A heavy-duty wheelchair with an elevating leg rest. His sons will push it outdoors.',
      review: 'He is losing weight, so hip width should be measured again in six months.',
    },
  },
  {
    client: 'Aroha Te Rangi',
    title: 'Power wheelchair with tilt',
    outline: 'ndis',
    skus: ['MOB-106'],
    daysAgo: 0,
    sections: {
      goals:
        'Aroha wants to be on the sideline on Saturdays, and still be upright to eat dinner with her children.',
      function:
        'By early afternoon she can no longer push her hire chair, and leans to the right. She then rests in bed for about three hours.',
      options:
        'A scooter gives no trunk support. Power assist on a manual chair would still need arm strength that she lacks late in the day.',
    },
  },
  {
    client: 'Isla McKenzie',
    title: 'Classroom activity chair',
    outline: 'ndis',
    skus: ['SEA-207'],
    daysAgo: 3,
    sections: {
      goals:
        'Isla wants to work at the same table as her classmates. Her eye-gaze device is accurate only while her head and trunk are well supported.',
    },
  },
];
