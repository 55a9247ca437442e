import type { photo as english } from '../en/photo';

export const photo: typeof english = {
  takePhoto: '撮影する',
  retake: '撮り直す',
  typeValue: '手入力する',
  useCamera: '撮影に戻る',
  aimInstructions: 'タイムコードを枠内に収めてください。',
  zoomIn: 'ズームイン',
  zoomOut: 'ズームアウト',
  recognizing: 'タイムコードを読み取り中…',
  photoLabel: '撮影したタイムコード表示',
  valueInPhoto: '写真のタイムコード',
  editValue: '{{timecode}} を編集',
  candidates: '見つかったタイムコード',
  shutterNote: '時計はシャッターの瞬間を基準に進むので、急ぐ必要はありません。',
  alsoRejected: '写真には {{value}} も写っています。{{reason}}',
  undetermined: {
    title: 'タイムコードを撮影',
    message: 'スレートやモニターを撮影して時計を合わせます。写真はこの端末内で読み取ったあと削除されます。',
    action: 'カメラを使う',
  },
  denied: {
    title: 'カメラの許可が必要です',
    message: '設定でカメラの使用を許可するか、タイムコードを手入力してください。',
  },
  cameraUnavailable: {
    title: 'カメラを使用できません',
    message: 'ほかのアプリが使用中の可能性があります。そのアプリを閉じてやり直すか、手入力してください。',
  },
  captureFailed: {
    title: '撮影できませんでした',
    message: 'カメラが応答しません。やり直すか、タイムコードを手入力してください。',
  },
  recognitionFailed: {
    title: '読み取りに失敗しました',
    message: '撮り直すか、写っている値を手入力してください。',
  },
  notFound: {
    title: 'タイムコード未検出',
    message: '反射を避けて表示を大きく写すか、写っている値を手入力してください。',
  },
  rejected: {
    title: '{{value}} は\n{{frameRate}}では無効です',
    message: '{{reason}}セッションのフレームレートを確認するか、手入力してください。',
  },
};
