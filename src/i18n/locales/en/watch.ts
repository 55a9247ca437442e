export const watch = {
  discarded: {
    noSession_one: '{{count}} watch marker was not saved, because no session was open.',
    noSession_other: '{{count}} watch markers were not saved, because no session was open.',
    sessionDeleted_one: '{{count}} watch marker was not saved, because its session has been deleted.',
    sessionDeleted_other: '{{count}} watch markers were not saved, because their session has been deleted.',
    malformed_one: '{{count}} watch marker was not saved, because it could not be read.',
    malformed_other: '{{count}} watch markers were not saved, because they could not be read.',
  },
  problem: {
    newerVersion:
      'Update Circletake on this iPhone to receive markers from your watch. The watch keeps them until then.',
    writeFailed:
      'Markers from your watch could not be saved yet. The watch keeps them and tries again. Check that this iPhone has free storage.',
  },
};
