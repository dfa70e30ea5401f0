import { keysOf } from '../../terms';
import { answerText } from '../answers';
import type { Answers, Choice, Item, SitesItem } from '../instrument';

export const SITES = {
  sacrum: 'Sacrum',
  buttock_left: 'Left buttock',
  buttock_right: 'Right buttock',
  ischial_left: 'Left ischium',
  ischial_right: 'Right ischium',
  hip_left: 'Left hip',
  hip_right: 'Right hip',
  heel_left: 'Left heel',
  heel_right: 'Right heel',
  ankle_left: 'Left ankle',
  ankle_right: 'Right ankle',
  elbow_left: 'Left elbow',
  elbow_right: 'Right elbow',
  other: 'Another site',
};
export type Site = keyof typeof SITES;
export type DrawnSite = Exclude<Site, 'other'>;

export const DRAWN_SITES = keysOf(SITES).filter((site) => site !== 'other');

export const SKIN_STATES = {
  normal: 'Normal skin',
  vulnerable: 'Vulnerable skin',
  injury: 'Pressure injury',
};
export type SkinState = keyof typeof SKIN_STATES;

const STATES: Choice[] = keysOf(SKIN_STATES).map((key) => ({
  key,
  label: SKIN_STATES[key],
  clear: key === 'normal',
}));

export const STAGES: Choice[] = [
  ...[1, 2, 3, 4].map((stage) => ({ key: `category_${stage}`, label: `Stage ${stage}` })),
  { key: 'unstageable', label: 'Unstageable' },
  { key: 'deep_tissue', label: 'Suspected deep tissue injury' },
];

export const skinKey = (site: Site, part?: 'category' | 'pain' | 'name'): string =>
  part ? `skin_${site}_${part}` : `skin_${site}`;

export const skinAt = (site: Site, answers: Answers): SkinState | undefined =>
  keysOf(SKIN_STATES).find((state) => state === answers[skinKey(site)]);

/** What is recorded at one site. The site that is written in also takes its name. */
export function siteFields(site: Site): Item[] {
  const key = skinKey(site);
  const name: Item[] = site === 'other' ? [{ key: skinKey(site, 'name'), label: 'Where', kind: 'text' }] : [];
  return [
    ...name,
    { key, label: 'Skin', kind: 'one', options: STATES },
    {
      key: skinKey(site, 'category'),
      label: 'Stage',
      kind: 'one',
      options: STAGES,
      onlyWith: { key, answers: ['injury'] },
    },
    {
      key: skinKey(site, 'pain'),
      label: 'Pain',
      kind: 'several',
      options: [{ key: 'yes', label: 'Painful' }],
    },
  ];
}

export const SKIN_ITEM: SitesItem = {
  key: 'skin_sites',
  label: 'Skin, site by site',
  prompt: 'Record what you find at each site.',
  kind: 'sites',
  needs: DRAWN_SITES.map((site) => skinKey(site)),
  details: keysOf(SITES).flatMap(siteFields),
};

export const siteName = (site: Site, answers: Answers): string =>
  String(answers[skinKey(site, 'name')] ?? '').trim() || SITES[site];

/** "Pressure injury, stage 2, painful", or nothing for a site that was not checked. */
export const siteText = (site: Site, answers: Answers): string =>
  siteFields(site)
    .filter(({ kind }) => kind !== 'text')
    .map((field) => answerText(field, answers[field.key]))
    .filter(Boolean)
    .map((words, place) => (place === 0 ? words : words.toLowerCase()))
    .join(', ');

/** The sites with anything other than normal, painless skin. */
export const sitesOfConcern = (answers: Answers): Site[] =>
  keysOf(SITES).filter(
    (site) => (skinAt(site, answers) ?? 'normal') !== 'normal' || answers[skinKey(site, 'pain')],
  );

export function skinText(answers: Answers): string {
  const concerns = sitesOfConcern(answers).map(
    (site) => `${siteName(site, answers)}: ${siteText(site, answers).toLowerCase()}`,
  );
  return concerns.join('; ') || `Normal at all ${DRAWN_SITES.length} sites`;
}
