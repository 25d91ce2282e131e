import { create } from 'zustand';

const SHOWN_MS = 8000;

/** What a phone would have done outside the app, such as opening Settings. The dev panel keeps the last one. */
export const useNotice = create(() => ({ text: '', shown: false }));

let hiding: ReturnType<typeof setTimeout> | undefined;

export function showNotice(text: string): void {
  useNotice.setState({ text, shown: true });
  clearTimeout(hiding);
  hiding = setTimeout(() => useNotice.setState({ shown: false }), SHOWN_MS);
}
