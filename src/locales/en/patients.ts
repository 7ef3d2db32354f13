export const patients = {
  title: 'Patients',
  add: 'Add patient',
  search: 'Search by name',
  clearSearch: 'Clear the search',
  suggestions: 'Suggestions',
  allMatches: 'See all matches',
  born: 'Born {{date}}',
  lastSession: 'Last session {{date}}',
  noSessions: 'No sessions yet',
  empty: {
    title: 'No patients yet',
    message: 'Add your first patient to start a consultation.',
  },
  noMatch: {
    title: 'No one matches this search',
    message: 'Check the spelling, or try part of the name.',
  },
  offline: {
    title: 'Nothing to show offline',
    message: 'Only patients already on this device appear until you connect.',
  },
  failed: {
    title: 'Could not load your patients',
    message: 'Check your connection and try again.',
  },
  incomplete: 'This list could not be updated and may be incomplete.',
  form: {
    new: 'New patient',
    edit: 'Edit patient',
    name: 'Name',
    birthDate: 'Birth date',
    sex: 'Sex',
    phone: 'Phone',
    notes: 'Notes',
  },
  sexes: {
    female: 'Female',
    male: 'Male',
    other: 'Other',
  },
  detailsUnavailable: 'Sex, phone and notes appear once they can be loaded.',
  consent: {
    title: 'Image consent',
    terms:
      'Photos are taken and stored to plan the treatment. The frontal one may be sent to the server for an AI simulation. This allows no publication, and can be withdrawn at any time.',
    box: 'The patient, or a minor’s guardian, gives this image consent.',
    given: 'Given on {{date}}',
    needed: 'Record the patient’s image consent before taking photos.',
    record: 'Record consent',
    withdrawing:
      'Saving withdraws the consent. Waiting uploads are canceled, and capture, simulation and sharing are blocked. Saved sessions stay until you delete them.',
  },
  deletion: {
    action: 'Delete patient',
    title: 'Delete {{name}}?',
    message: 'All of this patient’s sessions and photos are deleted too. This cannot be undone.',
    done: 'Patient deleted',
  },
  gone: {
    title: 'This patient was deleted',
    action: 'Go to patients',
  },
  sessions: {
    title: 'Sessions',
    new: 'New session',
    empty: 'A session starts with five guided photos.',
    offline: 'Offline: only the sessions already on this device are listed.',
    failed: 'Could not load this patient’s history.',
    places: {
      draft: 'Draft',
      queued: 'Waiting to sync',
      saved: 'Saved',
      elsewhere: 'Not saved',
    },
    discard: {
      action: 'Delete this draft',
      title: 'Delete this draft?',
      message: 'Its photos and selections are deleted. This cannot be undone.',
    },
  },
};
