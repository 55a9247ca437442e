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
    newerVersion: 'Update Circletake on this iPhone. Your watch keeps its markers until then.',
    writeFailed: 'Watch markers can’t be saved yet and stay on your watch. Check this iPhone’s free storage.',
  },
};
