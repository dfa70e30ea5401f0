import { useEffect, useEffectEvent, useRef } from 'react';
import type { StudyResult } from '@domain/learning/course';
import { LONGEST_REPORT_SECONDS } from '@domain/learning/progress';
import { useInForeground } from './attention';
import { useStudyReporter } from './learning.api';

const REPORT_EVERY_SECONDS = 10;

type Study = { notePlace: (block: number) => void; completeLesson: () => Promise<StudyResult> };

/** Tells the server where the learner is, and how long the lesson has been in the foreground. */
export function useStudy(courseId: string, lessonId: string, firstBlock: number): Study {
  const send = useStudyReporter(courseId);
  const inForeground = useInForeground();
  const unsent = useRef({ seconds: 0, block: firstBlock, moved: false });

  function report(done: boolean): Promise<StudyResult> {
    const { seconds, block } = unsent.current;
    unsent.current = { seconds: 0, block, moved: false };
    return send({ lessonId, block, seconds: Math.min(seconds, LONGEST_REPORT_SECONDS), done }).catch(
      (error) => {
        unsent.current.seconds += seconds;
        throw error;
      },
    );
  }

  // A report that fails is no reason to interrupt reading: the next one carries its seconds.
  const reportQuietly = useEffectEvent(() => void report(false).catch(() => undefined));
  const openLesson = useEffectEvent(() => {
    unsent.current.block = firstBlock;
    reportQuietly();
  });

  useEffect(() => openLesson(), [lessonId]);

  useEffect(() => {
    if (!inForeground) return undefined;
    // Counting ticks, rather than reading the clock, leaves out the time that a device spends asleep.
    const timer = setInterval(() => {
      unsent.current.seconds += 1;
      if (unsent.current.moved || unsent.current.seconds % REPORT_EVERY_SECONDS === 0) reportQuietly();
    }, 1000);
    return () => {
      clearInterval(timer);
      if (unsent.current.moved || unsent.current.seconds > 0) reportQuietly();
    };
  }, [inForeground]);

  return {
    notePlace(block) {
      if (block !== unsent.current.block) unsent.current = { ...unsent.current, block, moved: true };
    },
    completeLesson: () => report(true),
  };
}
