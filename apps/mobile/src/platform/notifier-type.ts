export interface Notice {
  /** A later notice with the same id takes its place. */
  id: string;
  /** It shows on the lock screen, so it holds no amount. */
  title: string;
  body?: string;
  urgent: boolean;
}

export interface Notifier {
  /** The system asks the trader only once. */
  askPermission(): Promise<void>;
  show(notice: Notice): Promise<void>;
  withdraw(id: string): Promise<void>;
  /** Keeps the app running in the background. Resolves false where the system will suspend it all the same. */
  startService(title: string): Promise<boolean>;
  stopService(): Promise<void>;
}
