export const REPORT_LIMITS = {
  assessments: 20,
  products: 10,
  trials: 20,
  /** Results before each cited one, for its chart. */
  earlier: 7,
  title: 120,
  justification: 30_000,
  /** A little under the API's limit, which also counts the fields that sync adds. */
  bytes: 250_000,
};
