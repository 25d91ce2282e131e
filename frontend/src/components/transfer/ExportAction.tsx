import { EXPORT_CONTENTS, rowsInScope, type WorkbookReader } from '@odomark/core';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useFormat } from '../../format';
import { dotted } from '../../format/words';
import { useLanguage, useT } from '../../i18n';
import { today } from '../../store/clock';
import { useAllRecords, useLoaded, useRoutes } from '../../store/entries';
import { shareExport } from '../../store/exports';
import { orderOf, type ExportValues } from './exportForm';
import { MainAction } from './MainAction';

interface ExportActionProps {
  control: Control<ExportValues>;
}

function useWorkbookReader(): WorkbookReader {
  const t = useT();
  const format = useFormat();
  return {
    language: useLanguage(),
    units: format.units,
    choiceLabel: (choice) => t(`common.${choice}`),
    economyLabel: (series) => format.economy(1, series).unit,
  };
}

/** Counts what the choices select, and exports it. */
export function ExportAction({ control }: ExportActionProps): ReactElement {
  const t = useT();
  const reader = useWorkbookReader();
  const order = orderOf(useWatch({ control }) as ExportValues, today());
  const lists = {
    expenses: useAllRecords('expenses'),
    maintenance: useAllRecords('maintenance'),
    documents: useAllRecords('documents'),
    routes: useRoutes(),
  };
  const isLoaded = [
    useLoaded('expenses'),
    useLoaded('maintenance'),
    useLoaded('documents'),
    useLoaded('routes'),
  ].every(Boolean);

  const selected = rowsInScope(lists, order);
  const counts = (order.format === 'csv' ? [order.contents] : EXPORT_CONTENTS)
    .filter((contents) => selected[contents].length > 0)
    .map((contents) => t(`transfer.count.${contents}`, { count: selected[contents].length }));
  const isBackwards = order.from !== null && order.to !== null && order.to < order.from;
  const whyEmpty = t(isBackwards ? 'transfer.export.backwards' : 'transfer.export.nothing');

  return (
    <MainAction
      label={t('transfer.export.submit', { format: t(`transfer.export.formats.${order.format}`) })}
      icon="share-outline"
      note={isLoaded ? dotted(...counts) || whyEmpty : t('common.loading')}
      disabled={!isLoaded || isBackwards || counts.length === 0}
      onPress={() => shareExport(order, reader)}
    />
  );
}
