export const info = {
  about: {
    title: 'About',
    version: 'Version {{version}}',
    summary:
      'On set, the takes worth keeping are circled in the notes. Circletake does that against camera timecode, and hands the result to the editor.',
    marking: { title: 'Every tap, to the frame', body: 'OK, NG, KEEP and ranges, on one camera or two.' },
    sync: { title: 'In step with the camera', body: 'Sync by photo, typed timecode, LTC or Bluetooth.' },
    offline: { title: 'Yours alone', body: 'No account, no advertising, no tracking and no uploads.' },
  },
  help: {
    title: 'Help',
    markers: {
      title: 'OK, NG, KEEP and RANGE',
      OK: 'A good take that can be used.',
      NG: 'No good. The editor can skip it.',
      KEEP: 'Not the chosen take, but it has a moment worth keeping.',
      RANGE: 'A stretch of time. Tap once at its start and once at its end.',
      intro:
        'A tap always marks, with recording on or off. Recording keeps the screen awake and shows the session on the lock screen.',
    },
    sync: {
      title: 'Choosing a sync method',
      intro: 'Tap the clock in a session to sync it. Until then it shows this device’s time of day.',
      ltc: {
        title: 'LTC',
        body: 'The most exact. A cable carries timecode from the camera, the recorder or a timecode box. The clock keeps running after you unplug.',
      },
      ble: {
        title: 'Bluetooth',
        body: 'No cable. It follows a Tentacle Sync E, a Tentacle Track E or a Blackmagic camera. For other makes, use LTC.',
      },
      photo: {
        title: 'Photo',
        body: 'Works with any timecode display. Photograph it and confirm the digits. Expect to be within a few frames.',
      },
      offset: {
        title: 'Offset',
        body: 'Type a timecode just ahead of the camera and tap when it gets there, or move the clock by a known amount.',
      },
    },
    freeRun: {
      title: 'Free Run and drift',
      intro: 'Markers match the footage only while both clocks run alike.',
      mode: {
        title: 'Set the camera to Free Run',
        body: 'In Rec Run, timecode stops between takes. Circletake’s clock does not, so its markers would miss the footage.',
      },
      rate: {
        title: 'Match the frame rate',
        body: 'Give the session the camera’s project rate, including drop-frame (DF) or non-drop-frame (NDF).',
      },
      drift: {
        title: 'Sync again during the day',
        body: 'Any two clocks drift apart. The time since the last sync turns amber after two hours. Also sync after a camera battery change, and after restarting this device.',
      },
    },
    cables: {
      title: 'Cables for LTC',
      intro: 'LTC is timecode sent as sound, so it enters through the audio input.',
      plug: {
        title: 'Use a microphone input',
        body: 'You need a four-pole (TRRS) 3.5 mm plug in a headset adapter, or a USB audio interface. A three-pole headphone cable carries no input.',
      },
      level: {
        title: 'Use microphone level',
        body: 'Set the timecode source to mic level, or use a cable with an attenuator. Watch the meter on the LTC tab.',
      },
      dual: {
        title: 'Two cameras, one cable',
        body: 'Lock camera A, then move the cable and lock camera B. Camera A keeps running from its last lock.',
      },
    },
    edit: {
      title: 'Getting markers into the edit',
      intro:
        'Export a session and send the files to the editor. For an editing application, lay the footage on a timeline at its source timecode and the same frame rate, then import the markers.',
      takeFile: {
        title: 'Take file',
        body: 'For the desktop companion, which matches markers to clips by timecode.',
      },
      resolve: {
        title: 'DaVinci Resolve',
        body: 'Right-click the timeline, then Timelines > Import > Timeline Markers from EDL.',
      },
      finalCut: { title: 'Final Cut Pro', body: 'File > Import > XML.' },
      avid: { title: 'Avid Media Composer', body: 'Import the text file from the Markers window’s menu.' },
      premiere: { title: 'Premiere Pro', body: 'File > Import.' },
    },
  },
  privacy: {
    title: 'Privacy',
    summary: 'Circletake collects nothing. It has no account, no advertising, no analytics and no tracking.',
    storage: {
      title: 'Your projects',
      body: 'Projects, markers and notes stay on this device and are left out of backups, so they do not move to a new phone: export the sessions that you need first. Deleting a project or the app erases them. A paired watch receives the session’s status and sends its markers back.',
    },
    camera: {
      title: 'Camera',
      body: 'A photo of a timecode display is read on this device and then deleted. It is never added to your photo library.',
    },
    microphone: {
      title: 'Microphone',
      body: 'The audio input is used only to read LTC from a cable. Sound is never recorded or stored.',
    },
    bluetooth: {
      title: 'Bluetooth',
      body: 'Bluetooth finds timecode devices nearby and follows the one you choose. Older Android versions call this a location permission. Circletake never reads your location.',
    },
    exports: {
      title: 'Exports',
      body: 'Files leave this device only when you share them, and go only where you send them.',
    },
    purchases: {
      title: 'Purchases',
      body: 'The app store handles payment under its own privacy policy. Circletake learns only whether Pro is active, and until when.',
    },
  },
  terms: {
    title: 'Terms of use',
    summary: 'These terms apply together with those of the store that you got Circletake from.',
    use: {
      title: 'Using Circletake',
      body: 'You may use the app for personal and commercial productions. Your projects, notes and exported files belong to you.',
    },
    free: {
      title: 'Free exports',
      body: 'Marking, every sync method and the watch app are free. So are your first {{limit}} exports. An export counts when its share completes, also when you export a session again.',
    },
    pro: {
      title: 'Circletake Pro',
      body: 'Pro is a yearly subscription that removes the export limit. The store charges the price shown at purchase, and renews it each year unless you cancel at least 24 hours before the period ends. Cancel, or ask for a refund, in your store account. If Pro ends, your projects stay and the export limit applies again.',
    },
    data: {
      title: 'Your data',
      body: 'Projects exist only on this device and cannot be recovered once it is lost or the app is deleted. Export the sessions that you need to keep.',
    },
    warranty: {
      title: 'Accuracy and liability',
      body: 'Markers are only as accurate as the sync, so check the clock against the camera. As far as the law allows, the app is provided as it is, without warranty and without liability for lost data or production costs. Your statutory rights are not affected.',
    },
  },
  licenses: {
    title: 'Third-party licences',
    packageCount_one: '{{count}} package',
    packageCount_other: '{{count}} packages',
  },
  notFound: {
    title: 'Page not found',
    message: 'This link does not lead anywhere in Circletake.',
  },
};
