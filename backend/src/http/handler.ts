import type { EndpointName, EndpointReply, EndpointRequest, Language, endpoints } from '@odomark/core';
import type { EntityManager } from 'typeorm';
import type { Services } from '../serverServices';
import type { JsonText } from './jsonText';

export interface OpenCall {
  services: Services;
  db: EntityManager;
  language: Language;
  ip: string;
}

export interface Identity {
  userId: string;
  sessionId: string;
}

/** A signed-in request. The device and sequence number come with a write from the app's queue. */
export interface Call extends OpenCall, Identity {
  deviceId: string | null;
  sequence: number | null;
}

export type Handler<Name extends EndpointName> = (
  input: EndpointRequest<Name>,
  call: (typeof endpoints)[Name] extends { open: true } ? OpenCall : Call,
) => Promise<EndpointReply<Name> | JsonText<EndpointReply<Name>>>;

export type Handlers = { [Name in EndpointName]?: Handler<Name> };
