import type { Handlers } from '../http/handler';
import { listRecords, readRecord } from '../services/entries/readRecords';
import { writeRecord } from '../services/entries/writeRecords';
import { entryWrites } from './entryWrites';

const expenses = entryWrites('expenses', writeRecord);
const maintenance = entryWrites('maintenance', writeRecord);
const documents = entryWrites('documents', writeRecord);

export const recordHandlers = {
  putExpense: expenses.put,
  editExpense: expenses.edit,
  deleteExpense: expenses.remove,
  getExpense: ({ params }, { db, userId }) => readRecord(db, userId, 'expenses', params.id),
  listExpenses: ({ params, query }, { db, userId }) => listRecords(db, userId, 'expenses', params.id, query),

  putMaintenance: maintenance.put,
  editMaintenance: maintenance.edit,
  deleteMaintenance: maintenance.remove,
  getMaintenance: ({ params }, { db, userId }) => readRecord(db, userId, 'maintenance', params.id),
  listMaintenance: ({ params, query }, { db, userId }) =>
    listRecords(db, userId, 'maintenance', params.id, query),

  putDocument: documents.put,
  editDocument: documents.edit,
  deleteDocument: documents.remove,
  getDocument: ({ params }, { db, userId }) => readRecord(db, userId, 'documents', params.id),
  listDocuments: ({ params, query }, { db, userId }) =>
    listRecords(db, userId, 'documents', params.id, query),
} satisfies Handlers;
