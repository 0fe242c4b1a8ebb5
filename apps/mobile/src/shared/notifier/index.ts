import { createContext, useContext } from 'react';

export interface PushMessage {
  /** In the reader's language. */
  text: string;
  /** The app route that the message opens. */
  path: string;
}

/** The interface behind which a push service is plugged in. */
export interface Notifier {
  /** Registers this device for the signed-in user. It is called at start-up and after each sign-in. */
  register(): Promise<void>;
  /** Calls `handler` for each message that arrives while the app is open. Returns the unsubscriber. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

const NotifierContext = createContext<Notifier | null>(null);

/** An entry point wraps the app in this provider to inject a `Notifier`. */
export const NotifierProvider = NotifierContext.Provider;

/** Returns null when the entry point injects no `Notifier`. */
export function useNotifier(): Notifier | null {
  return useContext(NotifierContext);
}
