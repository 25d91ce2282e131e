import { problemMessage, Refusal, type ProblemCode } from '../../messages';
import type { Language } from '../../model';
import { de } from './de';
import { en, type ImportMessages } from './en';
import { fr } from './fr';

const MESSAGES: Record<Language, ImportMessages> = { en, fr, de };
const QUOTED_LENGTH = 40;

type FileFault = keyof ImportMessages['files'];
type RowReason = keyof ImportMessages['rows'];

/** Why a row is left out, with the cell that is to blame. */
export interface RowFault {
  reason: RowReason | ProblemCode;
  value?: string;
}

function filled(template: string, value: string = ''): string {
  return template.replace('{}', () =>
    value.length > QUOTED_LENGTH ? `${value.slice(0, QUOTED_LENGTH)}…` : value,
  );
}

function isRowReason(reason: string): reason is RowReason {
  return reason in en.rows;
}

export function rowFaultMessage({ reason, value }: RowFault, language: Language): string {
  return isRowReason(reason)
    ? filled(MESSAGES[language].rows[reason], value)
    : problemMessage(reason, language);
}

/** Thrown when nothing of a file can be read. */
export class UnreadableFile extends Error {
  readonly fault: FileFault;
  readonly line: number | undefined;

  constructor(fault: FileFault, line?: number) {
    super(filled(en.files[fault], line?.toString()));
    this.fault = fault;
    this.line = line;
  }
}

/** Why a file was refused, or undefined for an error that is not about the file's content. */
export function fileFaultMessage(error: unknown, language: Language): string | undefined {
  if (error instanceof UnreadableFile)
    return filled(MESSAGES[language].files[error.fault], error.line?.toString());
  const problem = error instanceof Refusal ? error.problems?.file : undefined;
  return problem && problemMessage(problem, language);
}
