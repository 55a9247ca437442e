import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  timecodeFormat: 'タイムコードは hh:mm:ss:ff の形式で入力してください。',
  hoursOutOfRange: '「時」は{{limit}}までです（入力値：{{value}}）。',
  minutesOutOfRange: '「分」は{{limit}}までです（入力値：{{value}}）。',
  secondsOutOfRange: '「秒」は{{limit}}までです（入力値：{{value}}）。',
  framesOutOfRange: 'このフレームレートでは「フレーム」は{{limit}}までです（入力値：{{value}}）。',
  droppedLabel:
    'ドロップフレームでは、ここに{{value}}フレームはありません。この分は{{limit}}フレームから始まります。',
  nameEmpty: '名前を入力してください。',
  nameTooLong: '名前は{{limit}}文字までです。',
  noteTooLong: 'メモは{{limit}}文字までです。',
  projectNotFound: 'このプロジェクトは削除されています。',
  sessionNotFound: 'このセッションは削除されています。',
  markerNotFound: 'このマーカーは削除されています。',
  sessionFormatFixed: 'マーカーのあるセッションでは、フレームレートとカメラ構成を変更できません。',
  rangeEndBeforeStart: '範囲の終了を開始より前にはできません。',
  rangeAlreadyOpen: 'このカメラには継続中の範囲があります。先に終了してください。',
  diskFull: '空き容量が足りないため保存できませんでした。空きを作ってから、もう一度お試しください。',
  storageFailed:
    'ストレージにアクセスできませんでした。保存済みのデータは残っています。もう一度お試しください。',
  databaseUnavailable:
    'プロジェクトを開けませんでした。データは削除されていません。再試行するか、端末を再起動してください。',
  databaseTooNew:
    'プロジェクトは新しいバージョンのCircletakeで保存されています。アプリを更新してください。データは変更されていません。',
  unknown: '操作を完了できませんでした。保存済みのデータは端末に残っています。もう一度お試しください。',
};
