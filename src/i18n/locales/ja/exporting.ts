import type { exporting as english } from '../en/exporting';

export const exporting: typeof english = {
  title: '書き出し',
  emptyTitle: 'マーカーがありません',
  emptyMessage: 'このセッションでテイクをマークすると、編集用に書き出せます。',
  openSession: 'セッションを開く',
  reviewMarkers: 'マーカーを確認',
  calibrateCamera: 'カメラ{{label}}を同期',
  uncalibrated_one:
    'カメラ{{label}}のマーカー{{count}}件は未同期のまま記録されました。この端末の時刻なので、素材と合わない可能性があります。',
  uncalibrated_other:
    'カメラ{{label}}のマーカー{{count}}件は未同期のまま記録されました。この端末の時刻なので、素材と合わない可能性があります。',
  openRanges_one: '終了していない範囲があります。ファイルでは書き出した時点で終了します。',
  openRanges_other: '終了していない範囲が{{count}}件あります。ファイルでは書き出した時点で終了します。',
  deletedMarkers_one: '削除したマーカー{{count}}件は含まれず、書き出し後は復元できません。',
  deletedMarkers_other: '削除したマーカー{{count}}件は含まれず、書き出し後は復元できません。',
  formatsTitle: '形式',
  formatsCountAsOne: 'いくつ選んでも1回分です',
  formatsZipped: '複数のファイルはZIPにまとめます',
  noFormat: '形式を1つ以上選んでください。',
  importSteps: '使い方：{{format}}',
  timelineNotice:
    'マーカーはタイムラインに付き、ファイルはカメラごとに分かれます。{{frameRate}}のタイムラインに、各クリップをソースタイムコードの位置で並べてください。',
  formats: {
    takeFile: {
      name: 'テイクファイル',
      step1: 'ファイルを編集担当者に送ります。',
      step2: 'テイクファイルに対応したソフトで、その日の素材と一緒に開きます。',
      step3: '各マーカーは、そのタイムコードを含むクリップに対応します。',
    },
    resolve: {
      name: 'DaVinci Resolve',
      step1: '最初のクリップのタイムコードより前から始まるタイムラインを作り、クリップを並べます。',
      step2: 'メディアプールでタイムラインを右クリックします。',
      step3: '「タイムライン」>「読み込み」>「EDLのタイムラインマーカー」を選びます。',
    },
    fcpxml: {
      name: 'Final Cut Pro',
      step1: '「ファイル」>「読み込む」>「XML」を選びます。',
      step2: '新しいプロジェクトを開きます。範囲は開始と終了の2つのマーカーになります。',
      step3: 'マーカーの付いたギャップにクリップを接続します。',
    },
    avid: {
      name: 'Avid Media Composer',
      step1: '最初のクリップのタイムコードより前から始まるシーケンスを開き、クリップを並べます。',
      step2: '「ツール」>「マーカー」を開きます。',
      step3: 'ウィンドウのメニューから「マーカーのインポート」を選びます。',
    },
    premiere: {
      name: 'Premiere Pro',
      step1: '「ファイル」>「読み込み」を選びます。',
      step2: 'マーカーの付いた新しいシーケンスを開きます。',
      step3: 'シーケンスにクリップを並べます。',
    },
    csv: {
      name: 'スプレッドシート',
      step1: 'Excel、Numbers、Googleスプレッドシートなどで開きます。',
      step2: '1行がカメラ1台のマーカー1件で、マークした順に並びます。',
      step3: '種類で絞り込むと、使うテイクを一覧にできます。',
    },
  },
  remaining: '無料書き出し 残り{{remaining}}/{{limit}}回',
  preparing: 'ファイルを作成中',
  outcomes: {
    completed: '共有しました。',
    notRecorded: '共有しました。端末に記録できなかったため、回数には数えていません。',
    cancelled: '共有をキャンセルしました。回数には数えていません。',
    writeFailed:
      'ファイルを保存できませんでした。空き容量を増やして、もう一度お試しください。回数には数えていません。',
    shareFailed: '共有できませんでした。もう一度試すか、別のアプリを選んでください。回数には数えていません。',
  },
};
