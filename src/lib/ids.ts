import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

/** `randomUUID` is missing from browsers on plain HTTP, such as a phone opening a development server. */
export const newId = (): string => v4({ random: getRandomBytes(16) });
