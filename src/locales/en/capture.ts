export const capture = {
  step: 'Step {{number}} of {{total}}',
  instructions: {
    starting: 'Starting the camera…',
    oneFace: 'Position one face in the guide',
    faceCamera: 'Turn to face the camera',
    moreLeftCheek: 'Show more of the left cheek',
    lessLeftCheek: 'Show less of the left cheek',
    moreRightCheek: 'Show more of the right cheek',
    lessRightCheek: 'Show less of the right cheek',
    closer: 'Move a little closer',
    farther: 'Move back a little',
    center: 'Center the head in the guide',
    chinUp: 'Raise the chin a little',
    chinDown: 'Lower the chin a little',
    level: 'Straighten the head',
    hold: 'Hold still',
    again: 'The pose slipped. Once more',
  },
  fallback: {
    capture: 'Take without angle check',
    offered: 'The angle cannot be confirmed. Judge it by eye.',
    repeatTurn: 'Lost the face? Turn back, then turn again slowly.',
  },
  gauge: 'Head turn. Aim for {{target}}',
  shutter: 'Take photo',
  previous: 'Previous',
  previousStep: 'Previous step',
  auto: { label: 'Auto-capture', on: 'Auto', off: 'Manual' },
  ghost: 'Overlay the last visit’s photo',
  thumbnails: {
    pending: '{{angle}}: not taken yet',
    retake: '{{angle}}: retake',
    retakeUnverified: '{{angle}}, unverified: retake',
  },
  preparation: {
    open: 'Photo tips',
    title: 'Before the photos',
    subtitle: 'Five angles, framed the same at every visit.',
    start: 'Start',
    face: { title: 'Clear face', text: 'Hair back, no glasses or makeup, lips relaxed.' },
    level: { title: 'Level head', text: 'Eyes on the horizon. A raised chin changes the jawline.' },
    distance: {
      title: 'Two steps away',
      text: 'Phone at eye height. Up close, the nose looks wider.',
    },
    light: { title: 'Even light', text: 'A plain background, with no flash or hard shadows.' },
  },
  errors: {
    permissionDenied: {
      title: 'Semblante needs the camera',
      message:
        'It takes the five photos of the consultation. They stay on this device until you generate a simulation or save the session. Allow camera access in Settings.',
    },
    noCamera: {
      title: 'No camera found',
      message: 'The photos need a device with a back camera.',
    },
    interrupted: {
      title: 'The camera is paused',
      message:
        'A call or another app is using it. Capture resumes by itself, and the photos you took are kept.',
    },
    failed: {
      title: 'The camera stopped working',
      message:
        'The photos you took are kept. Close other apps that use the camera, then try again.',
    },
    storageFailed: {
      title: 'The photo could not be saved',
      message: 'This device may be full. Free some space, then try again. Earlier photos are kept.',
    },
    consentMissing: {
      title: 'Image consent is needed',
      message:
        'No photo can be taken until this patient’s image consent is recorded in their details.',
    },
    sessionUnavailable: {
      title: 'This session cannot take photos',
      message: 'It has been saved or deleted. Start a new session from the patient’s page.',
    },
  },
};
