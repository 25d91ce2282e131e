import type { ComponentType, ReactNode } from 'react';

export interface SystemServices {
  /** iOS can open only the app's own page. */
  openSettings(page?: 'app' | 'location'): Promise<void>;
  openPage(url: string): Promise<void>;
  /** Removes the copies of photos and files that viewing, picking and sharing leave on the phone. */
  clearCaches(): Promise<void>;
}

export interface SignInBrowser {
  /** Where the server sends the browser when the provider is done. */
  returnUrl: string;
  /** The address that the browser came back with, or null when the user closed it. */
  open(url: string): Promise<string | null>;
}

export interface DatePickerProps {
  label: string;
  /** `YYYY-MM-DD`. */
  day: string | null;
  earliest?: string;
  latest?: string;
  onChange(day: string): void;
  /** The field as the form draws it. Pressing it opens the picker. */
  children: ReactNode;
}

export type DatePicker = ComponentType<DatePickerProps>;
