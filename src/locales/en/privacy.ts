export const privacy = {
  title: 'Privacy terms',
  version: 'Version {{version}}',
  sections: {
    yours: {
      title: 'Your data',
      text: 'Semblante keeps your name, email, profession, language, a hash of your password and the time of your consent. They are used only to run your account and to email you about it.',
    },
    patients: {
      title: 'Your patients’ data',
      text: 'Faces and health information are sensitive data under the LGPD. You decide what is recorded, and you collect each patient’s image consent, or a guardian’s for a minor, before any photo. No other account can see your patients.',
    },
    photos: {
      title: 'When photos leave the phone',
      text: 'Faces are detected on the phone. The frontal photo goes to the server when you generate a simulation, and all five when you save a session. Patient records are synced with the server. Everything travels over HTTPS.',
    },
    others: {
      title: 'Other companies',
      text: 'Crash reports go to Bugsnag, with no patient names or images. The face detector, Google’s ML Kit, sends usage and performance metrics to Google, with no images. Both may process them outside Brazil.',
    },
    simulations: {
      title: 'Simulations',
      text: 'A simulation illustrates a plan and promises no outcome. It is for the patient, and not for advertising or publication.',
    },
    rights: {
      title: 'Your rights',
      text: 'You can see and correct your data under Account, and withdraw your consent by deleting the account. Its data is then erased within 15 days. The images of a deleted patient or session are erased within 24 hours.',
    },
    records: {
      title: 'Clinical records',
      text: 'Brazil’s Law 13.787/2018 has clinical records, images included, kept for 20 years. Semblante is not the official record: keep your own.',
    },
  },
};
