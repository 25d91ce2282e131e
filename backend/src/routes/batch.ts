import {
  Refusal,
  isRecordKind,
  parseWritePath,
  writeEndpoint,
  parseRequest,
  type RecordKind,
  type Write,
  type WriteResult,
} from '@odomark/core';
import type { Call, Handlers } from '../http/handler';
import { sentWrite, type SentWrite, type WriteRequest } from '../services/entries/sentWrite';
import { writeRecords } from '../services/entries/writeRecords';
import { driveHandlers } from './drives';
import { photoHandlers } from './photos';
import { profileHandlers } from './profile';
import { vehicleHandlers } from './vehicles';

type Step = Refusal | SentWrite<RecordKind> | (() => Promise<unknown>);
type AnyHandler = (request: unknown, call: Call) => Promise<unknown>;

const SINGLE_WRITES: Handlers = {
  ...profileHandlers,
  ...photoHandlers,
  ...vehicleHandlers,
  ...driveHandlers,
};

/** A refusal is one write's answer. A failure on our side fails the batch, which is safe to send again. */
function asAnswer(error: unknown): Refusal {
  if (error instanceof Refusal && error.status < 500 && error.code !== 'unauthorized') return error;
  throw error;
}

function stepOf({ method, path, body, updatedAt, sequence }: Write, batch: Call): Step {
  const target = parseWritePath(path);
  const name = target && writeEndpoint(method, target);
  if (!name) return new Refusal('not_found');
  const call = { ...batch, sequence: sequence ?? null };
  try {
    const request = parseRequest(name, { params: target, body: { updatedAt, ...body } });
    if (isRecordKind(target.kind)) return sentWrite(target.kind, method, request as WriteRequest, call);
    return () => (SINGLE_WRITES[name] as AnyHandler)(request, call);
  } catch (error) {
    return asAnswer(error);
  }
}

/** Keeps the order. Each run of records is written together, and anything else by its own handler. */
async function runSteps(steps: readonly Step[], { db }: Call): Promise<Map<Step, unknown>> {
  const outcomes = new Map<Step, unknown>();
  const run: SentWrite<RecordKind>[] = [];
  async function writeRun(): Promise<void> {
    const sent = run.splice(0);
    const written = sent.length > 0 ? await writeRecords(db, sent) : [];
    sent.forEach((step, index) => outcomes.set(step, written[index]));
  }

  for (const step of steps) {
    if (step instanceof Refusal) outcomes.set(step, step);
    else if (typeof step !== 'function') run.push(step);
    else {
      await writeRun();
      outcomes.set(step, await step().catch(asAnswer));
    }
  }
  await writeRun();
  return outcomes;
}

function resultOf(outcome: unknown, { language }: Call): WriteResult {
  if (outcome instanceof Refusal) return { status: outcome.status, body: outcome.toBody(language) };
  return outcome ? { status: 200, body: outcome } : { status: 204, body: null };
}

export const batchHandlers = {
  async sendBatch({ body }, call) {
    const steps = body.items.map((item) => stepOf(item, call));
    const outcomes = await runSteps(steps, call);
    return { items: steps.map((step) => resultOf(outcomes.get(step), call)) };
  },
} satisfies Handlers;
