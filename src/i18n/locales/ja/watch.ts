import type { watch as english } from '../en/watch';

export const watch: typeof english = {
  discarded: {
    noSession_one: 'セッションが開かれていなかったため、Watchのマーカー{{count}}件を保存できませんでした。',
    noSession_other: 'セッションが開かれていなかったため、Watchのマーカー{{count}}件を保存できませんでした。',
    sessionDeleted_one: 'セッションが削除されていたため、Watchのマーカー{{count}}件を保存できませんでした。',
    sessionDeleted_other:
      'セッションが削除されていたため、Watchのマーカー{{count}}件を保存できませんでした。',
    malformed_one: 'データを読み取れなかったため、Watchのマーカー{{count}}件を保存できませんでした。',
    malformed_other: 'データを読み取れなかったため、Watchのマーカー{{count}}件を保存できませんでした。',
  },
  problem: {
    newerVersion: 'iPhoneのCircletakeを更新してください。それまでマーカーはWatchに残ります。',
    writeFailed: 'マーカーを保存できないため、Watchに残しています。iPhoneの空き容量を確認してください。',
  },
};
