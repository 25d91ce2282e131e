import type { ImportPlan } from '@odomark/core';
import { useEffect, useState } from 'react';
import { previewTable, type TableOrder } from '../../store/imports';

interface Planning {
  /** The last plan made. It stays on screen while the next is worked out. */
  plan: ImportPlan | null;
  /** The share done of a plan that is being worked out. */
  share: number | null;
  error: unknown;
  retry(): void;
}

interface Outcome {
  order: TableOrder;
  plan?: ImportPlan;
  error?: unknown;
}

export function useTablePlan(order: TableOrder | null): Planning {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [progress, setProgress] = useState<{ order: TableOrder; share: number } | null>(null);
  const isDue = order !== null && outcome?.order !== order;

  useEffect(() => {
    if (!order || !isDue) return undefined;
    let isWanted = true;
    const report = (share: number): void => {
      if (!isWanted) throw new Error('The choices have changed.');
      setProgress({ order, share });
    };
    previewTable(order, report).then(
      (plan) => isWanted && setOutcome({ order, plan }),
      (error: unknown) => isWanted && setOutcome({ order, error }),
    );
    return () => {
      isWanted = false;
    };
  }, [order, isDue]);

  const share = progress?.order === order ? progress.share : 0;
  return {
    plan: (order && outcome?.plan) ?? null,
    share: isDue ? share : null,
    error: outcome?.order === order ? outcome.error : undefined,
    retry: () => setOutcome(null),
  };
}
