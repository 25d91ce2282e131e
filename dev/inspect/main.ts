import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import {
  fileFaultMessage,
  IMPORT_CHOICES,
  localDay,
  requireImportSize,
  type ImportAnswers,
} from '@odomark/core';
import { inspectReport } from './report';

function readArguments(): { path: string; answers: ImportAnswers } {
  const questions: [string, readonly string[]][] = Object.entries(IMPORT_CHOICES);
  const { values, positionals } = parseArgs({
    options: Object.fromEntries(questions.map(([name]) => [name, { type: 'string' } as const])),
    allowPositionals: true,
  });
  for (const [name, choices] of questions) {
    const answer = values[name];
    if (answer !== undefined && choices.length > 1 && !choices.includes(answer)) {
      throw new Error(`--${name} takes one of: ${choices.join(' ')}`);
    }
  }
  const [path] = positionals;
  if (!path || positionals.length > 1)
    throw new Error('Usage: npm run -s inspect -- FILE [--QUESTION ANSWER]...');
  // npm runs scripts from the project's root, wherever it was called.
  return {
    path: resolve(process.env.INIT_CWD ?? '.', path),
    answers: { ...values, ...(values.currency && { currency: values.currency.toUpperCase() }) },
  };
}

try {
  const { path, answers } = readArguments();
  requireImportSize(statSync(path).size);
  const report = inspectReport(readFileSync(path, 'utf8'), answers, localDay(Date.now()));
  console.log(JSON.stringify(report, null, 2));
} catch (error) {
  const message = fileFaultMessage(error, 'en') ?? (error as Error).message;
  console.error(message.replace(/\p{Cc}/gu, ' '));
  process.exitCode = 1;
}
