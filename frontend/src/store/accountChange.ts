import type { EndpointInput, EndpointName, EndpointReply } from '@odomark/core';
import { request, syncNow } from './online';

/** An online call that changes friends or members. It resolves once this phone shows the result. */
export async function changeAccount<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
): Promise<EndpointReply<Name>> {
  const reply = await request(name, input);
  await syncNow();
  return reply;
}
