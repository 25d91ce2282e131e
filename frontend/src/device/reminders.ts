export interface Reminder {
  id: string;
  documentId: string;
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
}

export type ReminderPermission = 'granted' | 'denied' | 'unasked';

export interface ReminderScheduler {
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  scheduled(): Promise<Reminder[]>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports the tap that launched the app. Returns how to stop. */
  onTap(listener: (documentId: string) => void): () => void;
}
