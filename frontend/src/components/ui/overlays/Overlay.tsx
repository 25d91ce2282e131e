import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { putLayer, removeLayer } from './layers';

interface OverlayProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** False while another screen covers this one. Its overlays wait until it is back. */
export const ScreenShownContext = createContext(true);

/**
 * Covers the whole app. It is a plain view and no native modal, because iOS presents only one of those
 * from a screen, and drops a picker or share sheet that opens while one is closing.
 */
export function Overlay(props: OverlayProps): ReactElement | null {
  return useContext(ScreenShownContext) ? <Layer {...props} /> : null;
}

function Layer({ label, onClose, children }: OverlayProps): null {
  const id = useId();
  const navigation = useContext(NavigationContext);
  useAndroidBack(onClose);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id]);

  useLayoutEffect(() => {
    putLayer(
      id,
      <NavigationContext value={navigation}>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </NavigationContext>,
    );
  });

  return null;
}
