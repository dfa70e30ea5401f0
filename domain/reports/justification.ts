import type { Edit } from '../documents/markup-edits';
import { keysOf } from '../terms';
import { fold } from '../text';
import { OUTLINES, SECTIONS, type OutlineKey, type SectionKey } from './outlines';

const ORDER = keysOf(SECTIONS);

const promptFor = (outline: OutlineKey, section: SectionKey): string =>
  `[${OUTLINES[outline].prompts[section]}]`;

const PROMPTS = new Map(
  keysOf(OUTLINES).flatMap((outline) =>
    ORDER.map((section) => [promptFor(outline, section), section] as const),
  ),
);

/** Only our own prompts are touched. Anything else in brackets is the clinician's text. */
const replacePrompts = (text: string, replacement: (section: SectionKey) => string): string =>
  text.replace(/\[[^[\]\n]+\]/g, (found) => {
    const section = PROMPTS.get(found);
    return section ? replacement(section) : found;
  });

const withoutPrompts = (text: string): string => replacePrompts(text, () => '');

/** The text from one main heading to the next. Joined again, the parts are the text exactly. */
type Part = { section?: SectionKey; text: string; written: string };

function partsOf(justification: string): Part[] {
  return justification.split(/^(?=#{1,2} )/m).map((text) => {
    const heading = text.match(/^#{1,2} .*/)?.[0] ?? '';
    return {
      section: ORDER.find((key) => fold(SECTIONS[key]) === fold(heading)),
      text,
      written: withoutPrompts(text.slice(heading.length)).trim(),
    };
  });
}

/** What the clinician has written under a section's heading. */
export const writtenUnder = (justification: string, section: SectionKey): string =>
  partsOf(justification)
    .flatMap((part) => (part.section === section && part.written ? part.written : []))
    .join('\n\n');

export function writtenSections(justification: string): SectionKey[] {
  const parts = partsOf(justification);
  return ORDER.filter((key) => parts.some(({ section, written }) => section === key && written));
}

const EXCERPT_LENGTH = 240;

/** The opening of the recommendation, or else of whatever comes first, on one line and without its marks. */
export function excerptOf(justification: string): string {
  const parts = partsOf(justification).filter(({ written }) => written);
  const { written = '' } = parts.find(({ section }) => section === 'recommendation') ?? parts[0] ?? {};
  return written
    .slice(0, EXCERPT_LENGTH)
    .replace(/^(#+|-) |\B\*+|\*+\B/gm, '')
    .replace(/\s+/g, ' ');
}

/** What goes on paper: no prompts, and no outline heading with nothing under it. */
export const printable = (justification: string): string =>
  partsOf(justification)
    .flatMap(({ section, text, written }) => (section && !written ? [] : withoutPrompts(text)))
    .join('')
    .trim();

const joined = (parts: Part[]): string => parts.map(({ text }) => text).join('');

function withSection(justification: string, outline: OutlineKey, section: SectionKey): string {
  const parts = partsOf(justification);
  if (parts.some((part) => part.section === section)) return justification;
  const later = parts.findIndex(
    (part) => part.section && ORDER.indexOf(part.section) > ORDER.indexOf(section),
  );
  const place = later < 0 ? parts.length : later;
  const added = `## ${SECTIONS[section]}\n${promptFor(outline, section)}`;
  return [joined(parts.slice(0, place)).trimEnd(), added, joined(parts.slice(place))]
    .filter(Boolean)
    .join('\n\n');
}

/** Adds the headings that are missing and swaps any unanswered prompts. Nothing written is touched. */
export const withOutline = (justification: string, outline: OutlineKey): string =>
  ORDER.reduce(
    (text, section) => withSection(text, outline, section),
    replacePrompts(justification, (section) => promptFor(outline, section)),
  );

/** Selects a section's prompt, so that typing replaces it, or else goes to the section's end. */
export function goToSection(justification: string, outline: OutlineKey, section: SectionKey): Edit {
  const parts = partsOf(withSection(justification, outline, section));
  const place = parts.findIndex((part) => part.section === section);
  const before = joined(parts.slice(0, place));
  const prompt = promptFor(outline, section);
  const own = (parts[place]?.text ?? '').replace(/^(.*)\s*$/, `$1\n${prompt}\n\n`);
  const at = own.indexOf(prompt);
  const start = before.length + (at < 0 ? own.trimEnd().length : at);
  return {
    text: before + own + joined(parts.slice(place + 1)),
    selection: { start, end: at < 0 ? start : start + prompt.length },
  };
}
