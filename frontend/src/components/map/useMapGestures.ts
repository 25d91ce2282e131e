import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import type { Pixel } from './camera';

const DRAG_AFTER = 6;

interface Grip extends Pixel {
  /** Between two fingers, and zero with one. */
  spread: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY),
  };
}

/** Drag and pinch. While `leavesScrolling`, a drag up or down is left to the page around the map. */
export function useMapGestures(
  onMove: (drag: Pixel, zoom: number) => void,
  leavesScrolling: boolean,
): GestureResponderHandlers {
  const last = useRef<Grip>({ x: 0, y: 0, spread: 0 });
  return {
    onStartShouldSetResponder(event) {
      last.current = gripOf(event);
      return !leavesScrolling || last.current.spread > 0;
    },
    onMoveShouldSetResponder(event) {
      const { x, y } = gripOf(event);
      return Math.abs(x - last.current.x) > Math.max(DRAG_AFTER, Math.abs(y - last.current.y));
    },
    // True keeps Android's scroll view from taking the gesture over.
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
    onResponderMove(event) {
      const [before, grip] = [last.current, gripOf(event)];
      last.current = grip;
      const isPinch = grip.spread > 0;
      if (isPinch !== before.spread > 0) return;
      onMove({ x: grip.x - before.x, y: grip.y - before.y }, isPinch ? grip.spread / before.spread : 1);
    },
  };
}
