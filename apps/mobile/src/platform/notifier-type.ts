export interface Notice {
  /** A later notice with the same id takes its place. */
  id: string;
  /** It shows on the lock screen, so it holds no amount. */
  title: string;
  body?: string;
  urgent: boolean;
  /** The market that a tap opens. */
  marketId?: string | undefined;
}

/** Keeps the app running in the background. */
export interface Service {
  /** Rejects if the system refuses, as it may once the app is out of sight. */
  start(title: string): Promise<void>;
  stop(): Promise<void>;
  /** Whether battery saving may pause the app all the same. */
  isRestricted(): Promise<boolean>;
}

export interface Notifier {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** The system shows it after the delay, even if the app has gone by then. It replaces one that is waiting or showing. */
  schedule(notice: Notice, delayMs: number): Promise<void>;
  /** Hears of each tap on a notice about a market, while the app is alive. The result ends that. */
  onOpen(listener: (marketId: string) => void): () => void;
  withdraw(id: string): Promise<void>;
  /** Undefined where the system suspends the app whatever it does. */
  service: Service | undefined;
}
