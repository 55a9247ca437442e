import type { pro as english } from '../en/pro';

export const pro: typeof english = {
  title: 'Circletake Pro',
  exportsUsed: '無料の書き出し{{limit}}回を使い切りました。\nマーカーはこの端末に残っています。',
  exportsLeft_one: '無料の書き出しは残り{{count}}回です。\nProなら回数の制限がなくなります。',
  exportsLeft_other: '無料の書き出しは残り{{count}}回です。\nProなら回数の制限がなくなります。',
  activeMessage: '何度でも書き出せます。\nご利用ありがとうございます。',
  planName: '書き出し無制限',
  planPeriod: '年額プラン',
  perYear: '/年',
  pricePerYear: '年額 {{price}}',
  loadingPrice: '価格を読み込み中',
  active: '有効',
  activeUntil: '現在の期間は{{date}}まで',
  alwaysFree: 'ずっと無料',
  freeMarkers: 'すべてのマーカーと2台のカメラ',
  freeSync: '写真・オフセット・LTC・Bluetoothでの同期',
  freeWatch: 'ウォッチアプリとロック画面の表示',
  freeLockScreen: 'ロック画面のタイムコード表示',
  subscribe: 'Proに登録',
  restore: '購入を復元',
  manage: 'サブスクリプションを管理',
  renewalTerms: '解約するまで毎年自動更新されます。',
  terms: '利用規約',
  privacy: 'プライバシー',
  notices: {
    unreachable: 'ストアに接続できません。しばらくしてからお試しください',
    pending: '購入の承認または支払いを待っています。ストアで確認されしだい、Proが有効になります。',
    nothingToRestore:
      '復元できる購入がありません。Proを購入したアカウントでストアにサインインしているかご確認ください。',
    activated: 'この端末でProが有効になりました。',
  },
};
