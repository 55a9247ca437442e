import type { ble as english } from '../en/ble';

export const ble: typeof english = {
  selected: '選択中',
  nearby: '近くの機器',
  scanning: '検索中…',
  searching: '対応機器を探しています…',
  starting: 'Bluetoothを準備しています…',
  deviceTimecode: '機器のTC',
  statusTitle: '状態',
  status: {
    connecting: '接続中…',
    pairing: 'ペアリング中',
    locked: 'ロック中',
    lost: '切断 · 再接続中',
    clipCounter: 'タイムコードなし',
    paused: '受信停止中',
  },
  battery: 'バッテリー{{percent}}%',
  batteryCharging: 'バッテリー{{percent}}%、充電中',
  unsupported: '非対応',
  outOfRange: '圏外',
  usedByCamera: 'カメラ{{label}}で使用中',
  disconnect: '接続を解除',
  useLtc: 'LTCで同期する',
  pairAgain: 'もう一度ペアリング',
  supportedDevices:
    'Tentacle Sync E、Track E、Blackmagicのカメラに対応しています。Deity、Atomos、Ambientなどの機器は、ケーブルでつないでLTCタブから同期してください。',
  pairingHelp: 'カメラの画面に表示された6桁のコードを、ペアリング画面に入力してください。',
  lostHelp:
    'タイムコードは進み続けています。機器の電源と距離を確認してください。受信が戻ると自動でロックします。',
  clipCounterHelp:
    'カメラがクリップの収録時間を送っているか、タイムコードが止まっています。カメラの画面のカウンターをタップしてタイムコード表示に切り替え、フリーランに設定してください。',
  rateMismatch:
    '機器は{{deviceRate}}、このセッションは{{sessionRate}}です。機器のフレームレートを確認してください。',
  noneFound: {
    title: '対応機器が見つかりません',
    message:
      '検索を続けています。TentacleやBlackmagicのカメラのBluetoothをオンにして近づけ、その機器に接続中のほかのアプリを終了してください。',
  },
  problems: {
    off: {
      title: 'Bluetoothがオフです',
      message: '受信するには、この端末のBluetoothをオンにしてください。タイムコードは進み続けています。',
    },
    denied: {
      title: 'Bluetoothの許可が必要です',
      message:
        '設定でBluetooth（付近のデバイス）の使用を許可してください。タイムコードの受信にのみ使用します。',
    },
    unsupported: {
      title: 'Bluetoothを使用できません',
      message:
        'この端末はBluetooth Low Energyに対応していません。LTC、写真、手動のいずれかで同期してください。',
    },
    locationOff: {
      title: '位置情報がオフです',
      message:
        'このバージョンのAndroidでは、Bluetooth機器の検索に位置情報をオンにする必要があります。Circletakeが位置を取得することはありません。',
    },
    failed: {
      title: '機器を検索できません',
      message: '再試行しています。改善しない場合は、Bluetoothを一度オフにしてからオンにしてください。',
    },
    inactiveSession: {
      title: '別のセッションが記録中です',
      message:
        'Bluetoothのタイムコードは記録中のセッションで受信します。ここで使うには、記録を停止してください。',
    },
  },
  problemSummary: '{{title}}。{{message}}',
};
