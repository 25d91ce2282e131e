import { create } from 'zustand';

/** What a phone would have done outside the app, such as opening Settings. The dev panel shows it. */
export const useNotice = create<{ text: string | null }>(() => ({ text: null }));

export function showNotice(text: string | null): void {
  useNotice.setState({ text });
}
