/** The headings that every outline inserts, in order. */
export const SECTIONS = {
  goals: 'Goals',
  function: 'Function',
  options: 'Options considered',
  trials: 'Trials',
  recommendation: 'Recommendation',
  value: 'Cost and value',
  risks: 'Risks',
  review: 'Review',
};
export type SectionKey = keyof typeof SECTIONS;

export type OutlineKey = 'general' | 'ndis' | 'aged_care' | 'nz';

type Outline = { name: string; title: string; prompts: Record<SectionKey, string> };

// Prompts only ask: the reasoning is the clinician's. Saved drafts hold them word for word, which is how they are
// known and left out of the PDF, so a reworded prompt would be printed from any draft that still has the old one.
export const OUTLINES: Record<OutlineKey, Outline> = {
  general: {
    name: 'General',
    title: 'Clinical report',
    prompts: {
      goals: 'Which of the client’s goals does this equipment serve?',
      function: 'What can they do now, with what help, and why does their present equipment fall short?',
      options:
        'What else did you consider, including cheaper, hired and non-equipment options, and why not those?',
      trials: 'What was trialled, where and for how long, and what did the client think?',
      recommendation: 'Which model, size and accessories, and which task does each feature make possible?',
      value: 'What has been quoted, and what would going without cost in care and health?',
      risks: 'What could go wrong in use, and how will each risk be managed?',
      review: 'Who will set it up, train its users and maintain it, and when will you review it?',
    },
  },
  ndis: {
    name: 'NDIS assistive technology',
    title: 'Assistive technology assessment',
    prompts: {
      goals: 'Which goals in the participant’s plan does this support, now and in the longer term?',
      function:
        'How does their disability affect these tasks, and what supports and equipment do they use now?',
      options:
        'Which lower-cost, hired or mainstream options did you consider, and why are they not suitable?',
      trials: 'What was trialled, in which settings, with what result, and what is the participant’s view?',
      recommendation:
        'Why is this the best option, and which disability-related need does each feature meet?',
      value: 'What has been quoted, how long should it last, and will it reduce the need for other supports?',
      risks:
        'What are the risks and their controls, and could a belt, tray or rail be a restrictive practice?',
      review: 'How many hours will set-up, training and follow-up take, and when will outcomes be measured?',
    },
  },
  aged_care: {
    name: 'Aged care',
    title: 'Equipment prescription for aged care',
    prompts: {
      goals: 'Which goals in the support plan does this serve, and how will it help them stay independent?',
      function: 'How do they manage at home now, including falls, skin, cognition and the load on carers?',
      options: 'Could a simpler item, a loan, therapy or a change to the home meet the need?',
      trials: 'What was tried in the home, and could the person and their carers use it safely?',
      recommendation: 'What do you prescribe, in which size, and does it suit the doorways and rooms?',
      value: 'What has been quoted for the item, delivery and set-up, and how will care hours change?',
      risks: 'What are the risks with and without it, including entrapment, restraint and manual handling?',
      review: 'Who will train the carers and maintain it, and what change should prompt an earlier review?',
    },
  },
  nz: {
    name: 'NZ funders',
    title: 'Equipment assessment report',
    prompts: {
      goals: 'What do the person and their whānau want to achieve at home, in study or at work?',
      function: 'What is the essential need, and for ACC, how does it follow from the covered injury?',
      options: 'Did you check reissue stock and list equipment, and why would they not meet the need?',
      trials: 'What was trialled and for how many days, and what did the person and their whānau find?',
      recommendation: 'What do you recommend, and which essential need does each feature meet?',
      value: 'What has been quoted, and why is this the most cost-effective way to meet the need?',
      risks: 'What are the risks to the person and their carers, with the equipment and without it?',
      review: 'Who will fit it and train its users, who arranges repairs, and when will you follow up?',
    },
  },
};
