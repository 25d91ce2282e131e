import type { RouteDetail } from '@odomark/core';
import { useEffect, useState } from 'react';
import { request } from './online';

type Answer = { route: RouteDetail; error?: never } | { route?: never; error: unknown };

/** One of the user's routes as the server gives it to others. Only the server knows the hidden zones. */
export function useRoutePreview(id: string): { answer: Answer | null; retry(): void } {
  const [answer, setAnswer] = useState<Answer | null>(null);
  const isAsking = answer === null;

  useEffect(() => {
    if (!isAsking) return;
    request('previewRoute', { params: { id }, query: {} }).then(
      (route) => setAnswer({ route }),
      (error: unknown) => setAnswer({ error }),
    );
  }, [id, isAsking]);

  return { answer, retry: () => setAnswer(null) };
}
