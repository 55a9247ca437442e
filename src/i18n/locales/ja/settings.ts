import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: '設定',
  marking: 'マーキング',
  appearance: '表示',
  frameRate: '標準フレームレート',
  frameRateHint: '新しいセッションの初期値になります。',
  reactionTime: '反応時間の補正',
  reactionTimeHint:
    '見てからタップするまでの遅れを補うため、新しいマーカーと範囲の開始をこの時間だけ前にずらします。',
  reactionTimeOff: 'オフ',
  reactionTimeSeconds_one: '{{count}}秒',
  reactionTimeSeconds_other: '{{count}}秒',
  haptics: '触覚フィードバック',
  watch: 'ウォッチ',
  watchStatus: {
    unsupported: '非対応',
    notPaired: '未ペアリング',
    appNotInstalled: 'アプリ未導入',
    unreachable: '未接続',
    connected: '接続中',
  },
  watchHint: {
    unsupported: 'ウォッチアプリにはiPhoneとApple Watchが必要です。',
    notPaired: 'Apple Watchをペアリングすると、手元でマーカーを付けられます。',
    appNotInstalled: 'iPhoneのWatchアプリからCircletakeをインストールしてください。',
    unreachable: 'ウォッチでCircletakeを開いてください。マーカーは再接続時に届きます。',
  },
  theme: 'テーマ',
  themeMode: { dark: 'ダーク', light: 'ライト', system: '自動' },
  language: '言語',
  languageName: { system: '端末の言語', en: 'English', ja: '日本語' },
  pro: 'Pro',
  proActive: '有効',
  exportsLeft_one: '無料 残り{{count}}回',
  exportsLeft_other: '無料 残り{{count}}回',
};
