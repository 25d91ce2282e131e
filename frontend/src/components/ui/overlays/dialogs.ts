import type { LimitCode } from '@odomark/core';
import { create } from 'zustand';
import type { Option, OptionValue } from '../option';

export interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface OptionRequest<Value extends OptionValue> {
  title: string;
  message?: string;
  options: readonly (Option<Value> & { destructive?: boolean })[];
  /** The current choice. Without it the options are actions. */
  value?: Value | null;
}

type Question =
  | ({ kind: 'confirm' } & ConfirmRequest)
  | ({ kind: 'options' } & OptionRequest<OptionValue>)
  | { kind: 'upgrade'; limit: LimitCode };

interface Dialog {
  id: number;
  question: Question;
  visible: boolean;
  /** Null where the user closed it. */
  answer(value: OptionValue | true | null): void;
}

export const useDialogs = create<{ dialogs: readonly Dialog[] }>(() => ({ dialogs: [] }));

let lastId = 0;

function ask(question: Question): Promise<OptionValue | true | null> {
  const id = ++lastId;
  return new Promise((resolve) => {
    const answer: Dialog['answer'] = (value) => {
      useDialogs.setState(({ dialogs }) => ({
        dialogs: dialogs.map((dialog) => (dialog.id === id ? { ...dialog, visible: false } : dialog)),
      }));
      resolve(value);
    };
    useDialogs.setState(({ dialogs }) => ({
      dialogs: [...dialogs, { id, question, visible: true, answer }],
    }));
  });
}

export function forgetDialog(id: number): void {
  useDialogs.setState(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog.id !== id) }));
}

export function closeDialogs(): void {
  for (const dialog of useDialogs.getState().dialogs) dialog.answer(null);
}

export async function confirm(request: ConfirmRequest): Promise<boolean> {
  return (await ask({ kind: 'confirm', ...request })) === true;
}

export function chooseOption<Value extends OptionValue>(
  request: OptionRequest<Value>,
): Promise<Value | null> {
  return ask({ kind: 'options', ...request }) as Promise<Value | null>;
}

export function showUpgradePrompt(limit: LimitCode): void {
  void ask({ kind: 'upgrade', limit });
}
