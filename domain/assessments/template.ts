export type TemplateItem = {
  key: string;
  label: string;
  kind: 'choice' | 'number' | 'text';
  options?: { label: string; points: number }[] | null;
  unit?: string | null;
  min?: number | null;
  max?: number | null;
  /** A number is only recorded unless this adds it to the total. */
  scored?: boolean;
};

/** A custom assessment's definition. Its schema is in `records/template`, which depends on the rules here. */
export type Template = {
  area: 'seating' | 'mobility' | 'pressure';
  title: string;
  items: TemplateItem[];
  /** Both ends are included. */
  bands: { min: number; max: number; label: string }[];
  higherIsBetter?: boolean;
};
