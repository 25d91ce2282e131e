import { LessThan } from 'typeorm';
import { AllowanceEntity, SessionEntity, SignInCodeEntity } from '../entities/signIn';
import type { Services } from '../serverServices';

export async function forgetSignIns({ dataSource: { manager } }: Services): Promise<void> {
  const expired = { expiresAt: LessThan(new Date()) };
  await manager.delete(SignInCodeEntity, expired);
  await manager.delete(AllowanceEntity, expired);
  await manager.delete(SessionEntity, expired);
}
