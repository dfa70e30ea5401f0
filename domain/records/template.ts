import * as z from 'zod';
import { AREAS, LARGEST_NUMBER } from '../assessments/instruments/custom';
import type { Template } from '../assessments/template';
import { templateProblems } from '../assessments/template-rules';
import { line, oneOf } from '../schema';

export const TEMPLATE_LIMITS = { items: 60, options: 12, bands: 8 };

const whole = z.int().min(-LARGEST_NUMBER).max(LARGEST_NUMBER);

const optionSchema = z.object({
  label: line(200).min(1, 'Enter the option’s wording.'),
  points: z.int().min(-1000).max(1000),
});

const itemSchema = z.object({
  // Answers are kept in plain objects, where an inherited name would always look answered.
  key: z
    .string()
    .regex(/^[\w-]{1,60}$/, 'Use up to 60 letters, digits, hyphens or underscores.')
    .refine((key) => !(key in {}), 'Choose another key.'),
  label: line(200).min(1, 'Enter the question.'),
  kind: z.enum(['choice', 'number', 'text']),
  options: z.array(optionSchema).max(TEMPLATE_LIMITS.options).nullish(),
  unit: line(20).nullish(),
  min: whole.nullish(),
  max: whole.nullish(),
  scored: z.boolean().optional(),
});

const bandSchema = z.object({ min: whole, max: whole, label: line(120).min(1, 'Name the band.') });

export const templateSchema = z
  .object({
    area: oneOf(AREAS),
    title: line(120).min(1, 'Give the template a title.'),
    items: z.array(itemSchema).min(1, 'Add at least one item.').max(TEMPLATE_LIMITS.items),
    bands: z.array(bandSchema).max(TEMPLATE_LIMITS.bands).default([]),
    higherIsBetter: z.boolean().optional(),
  })
  .superRefine((template, context) => {
    for (const problem of templateProblems(template)) context.addIssue({ code: 'custom', ...problem });
  }) satisfies z.ZodType<Template>;
export type TemplateBody = z.infer<typeof templateSchema>;
