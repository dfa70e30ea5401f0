import type { Block, CourseEdit, Lesson } from '@domain/learning/course';
import type { COVERS } from '../art/covers';
import type { DIAGRAMS } from '../art/diagrams';
import { TRANSCRIPT } from '../video/shots';

// A written course names its pictures. They are drawn and stored, and so get addresses, when it is added.

type WrittenLesson = Omit<Lesson, 'id'>;

export type WrittenCourse = Omit<CourseEdit, 'coverUrl' | 'active' | 'lessons'> & {
  cover: keyof typeof COVERS;
  lessons: WrittenLesson[];
};

export const lesson = (title: string, minutes: number, ...parts: (Block | string)[]): WrittenLesson => ({
  title,
  minutes,
  blocks: parts.map((part) => (typeof part === 'string' ? { kind: 'text', text: part } : part)),
});

export const diagram = (url: keyof typeof DIAGRAMS, caption: string): Block => ({
  kind: 'picture',
  url,
  caption,
});

export const tiltVideo: Block = { kind: 'video', url: 'video', caption: TRANSCRIPT };

type Answer = { text: string; feedback: string; correct: boolean };

export const right = (text: string, feedback: string): Answer => ({ text, feedback, correct: true });

export const wrong = (text: string, feedback: string): Answer => ({ text, feedback, correct: false });

export const question = (prompt: string, ...answers: Answer[]): Block => ({
  kind: 'question',
  prompt,
  answers,
});
