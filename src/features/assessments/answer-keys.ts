import type { Worksheet } from './worksheet.store';

/** Answering from a keyboard is for the web. */
export function useAnswerKeys(_worksheet: Worksheet, _onComplete: () => void): void {}
