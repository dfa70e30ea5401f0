import * as z from 'zod';
import { between, line } from '../schema';

const isUpload = (url: string): boolean => /^\/api\/files\/[0-9a-f-]{36}\/[^/\s]+$/.test(url);

const webAddress = z.url({ protocol: /^https$/ });

export const pictureUrl = line(500).refine(isUpload, 'Upload a picture.');

/** A long recording is too large to upload, so it may also live at an address of the operator's. */
export const videoUrl = line(500).refine(
  (url) => isUpload(url) || webAddress.safeParse(url).success,
  'Upload a video, or enter an address that starts with https://.',
);

export const cpdHours = between(0.25, 40, 'hours').multipleOf(0.25, 'Use quarter hours, such as 1.25.');
