import path from 'node:path';

export const VIEWS = ['main', 'side', 'dimensions'] as const;

export const picturePath = (sku: string, view: (typeof VIEWS)[number]): string =>
  path.join(__dirname, 'pictures', `${sku.toLowerCase()}-${view}.webp`);
