import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogStack } from './DialogStack';
import { useLayers } from './layers';
import { hideSuccessToast } from './toast';
import { ToastView } from './ToastView';

interface OverlayHostProps {
  children: ReactNode;
}

function noticeTouch(): false {
  hideSuccessToast();
  return false;
}

/** Draws sheets and toasts over its children. Screen readers reach only the topmost layer. */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const covered = useLayers(({ layers }) => layers.size > 0);
  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noticeTouch}>
      <View aria-hidden={covered} collapsable={false} style={styles.fill}>
        {children}
      </View>
      <DialogStack />
      <Layers />
      <ToastView />
    </View>
  );
}

function Layers(): ReactElement[] {
  const layers = useLayers((state) => state.layers);
  return [...layers].map(([id, content], index) => (
    <View key={id} aria-hidden={index < layers.size - 1} collapsable={false} style={StyleSheet.absoluteFill}>
      {content}
    </View>
  ));
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
