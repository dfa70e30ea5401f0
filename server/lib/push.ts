import type { Topic } from '@domain/terms';

/** The server's half of a push service, which an operator hands in beside the app's `PushGateway`. */
export interface PushSender {
  send(
    tokens: string[],
    message: { topic: Topic; title: string; body: string; link: string | null },
  ): Promise<void>;
}
