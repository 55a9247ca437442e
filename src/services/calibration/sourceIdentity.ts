import type { SourceIdentity } from '../../domain/sync';
import type { ServiceContext } from '../core/serviceContext';

/** Identifies a source that is valid from now. Sources must be stored in the order of `validFromMs`. */
export function createSourceIdentity({ adapters, clock }: ServiceContext, cameraId: string): SourceIdentity {
  return { id: adapters.device.createUuid(), cameraId, validFromMs: clock.getNowMs() };
}
