import { randomUUID } from 'node:crypto';

import type { DeviceFacts } from '../../dev/device.fake';
import { createFakeAdapters, type FakeAdapters } from '../../dev/fakeAdapters';
import type { DatabaseFile } from '../../src/adapters/database/types';

/** The fakes of an English phone in UTC. */
export function createTestAdapters(
  databaseFile: DatabaseFile,
  deviceFacts?: Partial<DeviceFacts>,
): FakeAdapters {
  const adapters = createFakeAdapters({
    databaseFile,
    deviceFacts: {
      formFactor: 'phone',
      appVersion: '1.0.0',
      createUuid: randomUUID,
      getLanguageTags: () => ['en-GB'],
      ...deviceFacts,
    },
  });
  adapters.clock.setUtcOffsetMinutes(0);
  return adapters;
}
