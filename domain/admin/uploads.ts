export const MEGABYTE = 1024 * 1024;

export type FileLimit = { megabytes: number; formats: string; types: string[] };

export const UPLOADS = {
  picture: { megabytes: 15, formats: 'JPEG, PNG or WebP', types: ['image/jpeg', 'image/png', 'image/webp'] },
  document: { megabytes: 25, formats: 'PDF', types: ['application/pdf'] },
  video: { megabytes: 250, formats: 'MP4', types: ['video/mp4'] },
};
export type UploadKind = keyof typeof UPLOADS;

export const tooLargeMessage = ({ megabytes }: FileLimit): string =>
  `That file is larger than the limit of ${megabytes} MB.`;
