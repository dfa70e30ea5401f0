import * as z from 'zod';

export const isUpload = (url: string): boolean => /^\/api\/files\/[0-9a-f-]{36}\/[^/\s]+$/.test(url);

const webAddress = z.url({ protocol: /^https$/ });

const address = (isValid: (url: string) => boolean, message: string): z.ZodString =>
  z
    .string(message)
    .trim()
    .max(500)
    .regex(/^[!-~]+$/, message)
    .refine(isValid, message);

export const pictureUrl = address(isUpload, 'Upload a picture.');

/** A long recording is too large to upload, so it may also live at an address of the operator's. */
export const videoUrl = address(
  (url) => isUpload(url) || webAddress.safeParse(url).success,
  'Upload a video, or enter an address that starts with https://.',
);
