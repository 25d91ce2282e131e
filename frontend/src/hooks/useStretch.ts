import { useState } from 'react';

const STRETCH = 60;

interface Stretch {
  /** How many items to give the list. */
  count: number;
  /** The list's props that ask for more, given how many items it has. */
  growingFrom(given: number): { onEndReached(): void; onEndReachedThreshold: number };
}

/** FlashList lays out every item that it is given, so it gets ten years of them a stretch at a time. */
export function useStretch(): Stretch {
  const [count, setCount] = useState(STRETCH);
  return {
    count,
    growingFrom: (given) => ({ onEndReached: () => setCount(given + STRETCH), onEndReachedThreshold: 2 }),
  };
}
