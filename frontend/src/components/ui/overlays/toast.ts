import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export type ToastKind = 'success' | 'error' | 'info';

interface ToastState {
  toast: { message: string; kind: ToastKind } | null;
  visible: boolean;
}

const FEEDBACK = { success: NotificationFeedbackType.Success, error: NotificationFeedbackType.Error };

export const useToast = create<ToastState>(() => ({ toast: null, visible: false }));

export function showToast(message: string, kind: ToastKind = 'success'): void {
  useToast.setState({ toast: { message, kind }, visible: true });
  AccessibilityInfo.announceForAccessibility(message);
  if (kind !== 'info') void notificationAsync(FEEDBACK[kind]);
}

/** For when the user has moved on. Any other kind of toast still has to be read. */
export function hideSuccessToast(): void {
  const { toast, visible } = useToast.getState();
  if (visible && toast?.kind === 'success') useToast.setState({ visible: false });
}
