export const zones = {
  title: 'Zones',
  hint: 'Tap a zone to choose its procedures',
  pairedNote: 'Paired zones are chosen on both sides.',
  list: 'Zone list',
  listHint: 'Choose zones from the list',
  bothSides: 'Both sides',
  summary: 'Chosen procedures',
  nothingChosen: 'No procedures were chosen.',
  unavailable: 'Zones unavailable – retake',
  generate: 'Generate',
  viewProjection: 'View simulation',
  save: 'Save session',
  retake: {
    title: 'Retake a photo',
    note: 'The chosen procedures are kept.',
    frontal: 'Retake the frontal photo',
  },
  rotate: {
    toggle: '3D view',
    label: 'Rotate view',
    hint: 'Drag to rotate',
    previous: 'Previous angle',
    next: 'Next angle',
  },
  photo: {
    unverified: 'Angle unverified',
    failed: 'The photo could not be loaded. Tap to try again.',
  },
  noConsent: {
    title: 'Image consent was withdrawn',
    message:
      'This session cannot be changed, simulated or saved until the patient consents again. It stays on this device as a draft.',
    action: 'Record consent',
  },
  gone: {
    title: 'This session is no longer here',
    message: 'The session or its patient was deleted.',
  },
};
