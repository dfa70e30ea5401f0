import * as z from 'zod';
import { line, paged, type Paged } from '../schema';

export const TABLE_PAGE_SIZE = 25;

/** What every admin table asks for. A table with a filter extends it with `show`. */
export const tableQuerySchema = z.object({
  q: line(100).default(''),
  /** A column's key, with a leading minus for descending order. */
  sort: z.string().max(40).optional(),
  /** How many rows to pass over. */
  after: z.coerce.number().int().min(0).max(10_000_000).default(0),
});
export type TableQuery = z.infer<typeof tableQuerySchema>;

export type TablePage<Row> = Paged<Row> & { total: number };

export const tableOf = <Row extends z.ZodType>(
  row: Row,
): z.ZodObject<ReturnType<typeof paged<Row>>['shape'] & { total: z.ZodInt }> =>
  z.object({ ...paged(row).shape, total: z.int() });
