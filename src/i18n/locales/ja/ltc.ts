import type { ltc as english } from '../en/ltc';

export const ltc: typeof english = {
  start: '受信を開始',
  stop: '受信を停止',
  intro: {
    title: 'ケーブルで同期',
    message: 'カメラのタイムコード出力を、ヘッドセット端子またはUSB端子に接続します。音声は録音しません。',
    takeOver: 'カメラ{{label}}が入力を使用中です。開始すると、カメラ{{label}}はフリーランになります。',
  },
  denied: {
    title: 'マイクの許可が必要です',
    message:
      'タイムコードケーブルはマイクとして扱われます。設定でCircletakeのマイクを許可してから戻ってください。音声は録音しません。',
  },
  otherSession: {
    title: '別のセッションが記録中です',
    message: '「{{name}}」の記録を停止するまで、タイムコード入力はそちらで使われます。',
  },
  inputLevel: '入力レベル',
  level: '{{value}} dBFS',
  noLevel: '信号なし',
  status: '状態',
  decoded: '受信値',
  rate: 'レート',
  measuring: '測定中…',
  halfRate: '{{ltcRate}}（{{sessionRate}}用）',
  input: '入力',
  notConnected: '未接続',
  shareInput: 'カメラ{{label}}も同期',
  shareInputHint: '2台のタイムコードが同じ場合',
  statuses: {
    locked: 'ロック中',
    locking: 'ロック待ち…',
    freeRunning: 'フリーラン',
    waiting: '未ロック',
  },
  problems: {
    noInput:
      'ケーブルが未接続です。4極（TRRS）マイクプラグのタイムコードケーブルを、ヘッドセット端子か、マイク対応のUSB-C／Lightningアダプタに接続してください。',
    interrupted: '通話または他のアプリがオーディオ入力を使用中です。終了すると受信を再開します。',
    failed: 'オーディオ入力を開けませんでした。ケーブルを挿し直してください。',
    tooQuiet: '信号が小さすぎます。ケーブルを確認し、タイムコード出力をオンにしてレベルを上げてください。',
    clipping:
      '信号がクリップしています。出力をマイクレベルにするか、アッテネーター付きのケーブルを使ってください。',
    notLtc:
      'タイムコード以外の信号です。ケーブルがタイムコード出力につながっていて、タイムコードが歩進しているか確認してください。',
  },
  mismatch:
    '信号は{{ltcRate}}ですが、このセッションは{{sessionRate}}です。カメラのレートを確認してください。',
  prompt: {
    question: 'どのカメラのLTCですか？',
    both: '両方',
    fromCamera: 'カメラ{{label}}の信号',
    fromBoth: '両方のカメラの信号',
    ignore: 'この信号を無視',
  },
};
