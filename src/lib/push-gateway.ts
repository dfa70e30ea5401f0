import type { Topic } from '@domain/terms';

export type PushMessage = { topic: Topic; title: string; body: string };

/** A push service. The app has none of its own, and its inbox works without one. */
export interface PushGateway {
  /** The device's token, or null when permission is denied. */
  register(): Promise<string | null>;
  /** Returns the way to stop listening. */
  onReceive(callback: (message: PushMessage) => void): () => void;
  setTopics(topics: Topic[]): Promise<void>;
}
