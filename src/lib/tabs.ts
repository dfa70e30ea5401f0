/** A line to the app's other tabs. */
type TabLine<Message> = { tell(message: Message): void; close(): void };

/** A phone runs one copy of the app, so there is nobody to tell. */
export function openTabLine<Message>(_name: string, _hear: (message: Message) => void): TabLine<Message> {
  return { tell: () => undefined, close: () => undefined };
}
