export interface Reminder {
  id: string;
  documentId: string;
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
}

/** `unasked` while the system would still show its question; `denied` once only Settings can change it. */
export type ReminderPermission = 'granted' | 'denied' | 'unasked';

export interface ReminderScheduler {
  /** What the system's settings call these notifications. Comes before asking or scheduling. */
  nameChannel(name: string): Promise<void>;
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  scheduled(): Promise<Reminder[]>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports the tap that launched the app. Returns how to stop. */
  onTap(listener: (documentId: string) => void): () => void;
}
