import {
  exportCsv,
  exportWorkbook,
  PLAN_LIMITS,
  Refusal,
  WORKBOOK_MIME_TYPE,
  type ExportContents,
  type ExportData,
  type ExportScope,
  type WorkbookReader,
} from '@odomark/core';
import { services } from '../device/services';
import { getPlan } from './account';
import { today } from './clock';
import { loadRecords, loadRoutes } from './entries';
import { getVehicles } from './vehicles';

export interface ExportOrder extends ExportScope {
  format: 'csv' | 'excel';
  /** What a CSV file holds. A workbook holds all of them. */
  contents: ExportContents;
}

async function loadExportData(): Promise<ExportData> {
  const [expenses, maintenance, documents, routes] = await Promise.all([
    loadRecords('expenses'),
    loadRecords('maintenance'),
    loadRecords('documents'),
    loadRoutes(),
  ]);
  return { vehicles: getVehicles(), expenses, maintenance, documents, routes };
}

/** Builds the file from what is on the phone, unsent entries included, and opens the share sheet. */
export async function shareExport(order: ExportOrder, reader: WorkbookReader): Promise<void> {
  const { format, contents } = order;
  if (format === 'excel' && !PLAN_LIMITS[getPlan()].excelExport) throw new Refusal('excel_limit');
  const data = await loadExportData();
  await services().shareSheet.shareFile(
    format === 'csv'
      ? {
          name: `odomark-${contents}-${today()}.csv`,
          mimeType: 'text/csv',
          content: exportCsv(data, order, contents, reader.units),
        }
      : {
          name: `odomark-${today()}.xlsx`,
          mimeType: WORKBOOK_MIME_TYPE,
          content: await exportWorkbook(data, order, reader),
        },
  );
}
