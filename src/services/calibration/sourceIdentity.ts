import type { SourceIdentity } from '../../domain/sync';
import type { ServiceContext } from '../core/serviceContext';

/** Call it inside the transaction, so that sources are valid in the order in which they are stored. */
export function createSourceIdentity({ adapters, clock }: ServiceContext, cameraId: string): SourceIdentity {
  return { id: adapters.device.createUuid(), cameraId, validFromMs: clock.getNowMs() };
}
