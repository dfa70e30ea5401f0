import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { html } from '@domain/documents/html';
import { markupHtml, markupPlain } from '@domain/documents/markup';
import { toggleFormat } from '@domain/documents/markup-edits';
import { fileNameFor } from '@domain/documents/paper';
import { takeSnapshot } from '@domain/reports/freeze';
import {
  excerptOf,
  goToSection,
  printable,
  withOutline,
  writtenSections,
} from '@domain/reports/justification';
import { OUTLINES } from '@domain/reports/outlines';
import { portalText } from '@domain/reports/papers/portal-text';
import { resultsOf } from '@domain/reports/rescore';
import { AWKWARD_LINE, caseFile, completed, HISTORY, productCase } from '../support/report-cases';

describe('simple markup', () => {
  test('gives headings, emphasis and lists', () => {
    const { source } = markupHtml('## Goals\n**Sit** *well*\nall day\n\n- one\n\n3. three\n7. seven');
    expect(source.replaceAll('\n', '')).toBe(
      '<h3>Goals</h3><p><strong>Sit</strong> <em>well</em><br>all day</p><ul><li>one</li></ul>' +
        '<ol start="3"><li value="3">three</li><li value="7">seven</li></ol>',
    );
  });

  test.each([
    AWKWARD_LINE,
    '<b>bold</b> &amp; <img src="x">',
    '[a link](https://plumbline.test) ![a picture](/x.png) <https://plumbline.test>',
    '> 2 h in the chair',
    '#NOF in 2024',
    'A 45*45*10 cm cushion, or 45cm*45cm*10cm',
    'L\\R, \\(both\\) and `this`',
    'quote_2024_final.pdf',
  ])('keeps %s as typed', (text) => {
    expect(markupPlain(text)).toBe(text);
    expect(markupHtml(text).source.match(/<\w+/g)).toEqual(['<p']);
  });

  test('can never make any other element or attribute', () => {
    const pieces = fc.constantFrom(
      '<',
      '>',
      '"',
      '*',
      '**',
      '# ',
      '- ',
      '1. ',
      '\n',
      '[',
      '](',
      ')',
      '!',
      '&',
      'a',
      ' ',
      '`',
      '\\',
    );
    fc.assert(
      fc.property(fc.array(pieces, { maxLength: 40 }), (typed) => {
        const rest = markupHtml(typed.join('')).source.replace(
          /<\/?(p|br|h3|h4|ul|ol|li|em|strong|span)( (start|value)="\d+"| class="whole")?>/g,
          '',
        );
        expect(rest).not.toMatch(/[<>"]/);
      }),
    );
  });

  test('templates escape every value but their own markup', () => {
    expect(html`<p title="${'"x"'}">${['<a>', html`<br />`, 0, false, null]}</p>`.source).toBe(
      '<p title="&quot;x&quot;">&lt;a&gt;<br />0</p>',
    );
  });

  // The selection is written between bars.
  test.each([
    ['bold', 'sit |well |now', 'sit **|well|** now'],
    ['bold', 'sit **|well|** now', 'sit |well| now'],
    ['bold', 'whā||nau', '**|whānau|**'],
    ['bold', 'a ||', 'a **||**'],
    ['italic', '**|well|**', '***|well|***'],
    ['bold', '|- one\n- two|', '- **|one**\n- **two|**'],
    ['heading', 'one\nGo||als', 'one\n## Goals||'],
    ['heading', '## Go||als', 'Goals||'],
    ['numbers', '|- one\n\n- two|', '|1. one\n\n2. two|'],
    ['bullets', '||', '- ||'],
  ])('the %s button turns %j into %j', (format, before, after) => {
    const selection = { start: before.indexOf('|'), end: before.lastIndexOf('|') - 1 };
    const {
      text,
      selection: { start, end },
    } = toggleFormat({ text: before.replaceAll('|', ''), selection }, format);
    expect([text.slice(0, start), text.slice(start, end), text.slice(end)].join('|')).toBe(after);
  });
});

describe('outlines', () => {
  test.each(Object.keys(OUTLINES))(
    '%s inserts eight prompted headings, none of which is printed',
    (outline) => {
      const text = withOutline('', outline);
      expect(text.match(/^## .+\n\[.+\?\]$/gm)).toHaveLength(8);
      expect(withOutline(text, outline)).toBe(text);
      expect(writtenSections(text)).toEqual([]);
      expect(printable(text)).toBe('');
    },
  );

  test('changing outline swaps the prompts and keeps every written word', () => {
    const written = 'Seen at home [with her son].\n\n## Risks\nMay tip.\n\n## Transport\nBy van.';
    const text = withOutline(withOutline(written, 'ndis'), 'nz');
    expect(text).toContain(OUTLINES.nz.prompts.goals);
    expect(text).not.toContain('participant');
    expect(writtenSections(text)).toEqual(['risks']);
    expect(printable(text)).toBe(written);
  });

  test('an answer typed after its prompt counts, and is printed without it', () => {
    const text = `## Goals\n[${OUTLINES.general.prompts.goals}] To **garden**.`;
    expect(printable(text)).toBe('## Goals\n To **garden**.');
    expect(excerptOf(text)).toBe('To garden.');
  });

  test.each(['', '## Trials', '## Trials\n\n## Review\nSoon.', withOutline('', 'general')])(
    'going to an empty section selects its prompt (%#)',
    (before) => {
      const { text, selection } = goToSection(before, 'general', 'trials');
      expect(text.slice(selection.start, selection.end)).toBe(`[${OUTLINES.general.prompts.trials}]`);
      expect(printable(text)).toBe(printable(before));
    },
  );
});

describe('a snapshot', () => {
  const file = caseFile(HISTORY);
  const braden = file.assessments[2];

  test('cites only the client’s own completed assessments', () => {
    const strays = [
      { ...braden, id: 'of another client', clientId: 'another' },
      { ...braden, id: 'unfinished', status: 'draft' },
    ];
    const assessmentIds = [braden.id, 'deleted', ...strays.map(({ id }) => id)];
    const snapshot = takeSnapshot(
      { assessmentIds, productIds: [] },
      { ...file, assessments: [...file.assessments, ...strays] },
      [],
    );
    const [result, ...others] = resultsOf(snapshot);
    expect(others).toEqual([]);
    expect([...result.earlier, result.assessment].map(({ score }) => score)).toEqual([16, 14, 12]);
  });

  test('scores each custom result by the template that it was answered under', () => {
    const template = (points) => ({
      area: 'seating',
      title: 'Posture',
      bands: [],
      items: [
        {
          key: 'lean',
          label: 'Lean',
          kind: 'choice',
          options: [0, points, 5].map((each) => ({ label: `${each}`, points: each })),
        },
        { key: 'said', label: 'Comment', kind: 'text' },
      ],
    });
    const sitting = (points, day) => ({
      ...completed('custom', { lean: points, said: `said on ${day}` }, day),
      template: template(points),
    });
    const custom = caseFile([sitting(4, '2026-11-23'), sitting(2, '2026-08-03')]);
    const snapshot = takeSnapshot({ assessmentIds: [custom.assessments[0].id], productIds: [] }, custom, []);
    expect(resultsOf(snapshot)).toMatchObject([{ assessment: { score: 4 }, earlier: [{ score: 2 }] }]);
    expect(JSON.stringify(snapshot)).not.toContain('said on 2026-08-03');
  });

  test('gives a section for a portal as facts, then the clinician’s words', () => {
    const chair = productCase('Wren', { sku: 'W-1' });
    const snapshot = takeSnapshot({ assessmentIds: [braden.id], productIds: [chair.id] }, file, [chair]);
    const text = '## Function\nShe **slides**.\n\n## Recommendation\n- This chair';
    expect(portalText(text, snapshot, 'function')).toMatch(
      /Braden, 23 Nov 2026: 12 of 23, High risk\. Down 2 since 28 Sep 2026\.[^]*82 kg[^]*\n\nShe slides\.$/,
    );
    expect(portalText(text, snapshot, 'recommendation')).toMatch(
      /^Wren, W-1, 46 × 43 cm\n- Rated to 125 kg: 43 kg to spare[^]*\n\n- This chair$/,
    );
    expect(portalText(text, snapshot, 'trials')).toBe(
      'Wren, 46 × 43 cm, Harbour Mobility, 1 Dec 2026: Suitable.',
    );
    expect(portalText(text, snapshot, 'risks')).toBe('');
    // Neither the product's prices nor the one in the dealer's reply.
    expect(JSON.stringify(snapshot)).not.toMatch(/price|4321\.5|4876\.5|\$/i);
  });
});

test('a file name keeps macrons and drops whatever could be a path', () => {
  expect(fileNameFor('../Ōtaki / O’Sample: "chair"', 'pdf')).toBe('Ōtaki OSample chair.pdf');
  expect(fileNameFor('???', 'pdf')).toBe('Document.pdf');
});
