export interface Notice {
  /** A later notice with the same id takes its place. */
  id: string;
  /** It shows on the lock screen, so it holds no amount. */
  title: string;
  body?: string;
  urgent: boolean;
}

/** Keeps the app running in the background. */
export interface Service {
  /** Rejects if the system refuses, as it may once the app is out of sight. */
  start(title: string): Promise<void>;
  stop(): Promise<void>;
}

export interface Notifier {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<void>;
  show(notice: Notice): Promise<void>;
  withdraw(id: string): Promise<void>;
  /** Undefined where the system suspends the app whatever it does. */
  service: Service | undefined;
}
