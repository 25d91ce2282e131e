export * from './csv';
export {
  EXPORT_CONTENTS,
  rowsInScope,
  type ExportContents,
  type ExportData,
  type ExportScope,
} from './selection';
export { WORKBOOK_MIME_TYPE } from './workbook/parts';
export * from './workbook/workbook';
