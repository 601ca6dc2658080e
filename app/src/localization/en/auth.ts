export const auth = {
  tagline: 'The perfusionist’s reference, logbook and team binder.',
  features: {
    answers: { title: 'Answers with sources', description: 'AmSECT, STS, ELSO and your own protocols' },
    logbook: { title: 'Every case, logged in seconds', description: 'Works in the OR with no signal' },
    team: { title: 'One binder for the whole team', description: 'Protocols, checklists and schedules' },
  },
  signIn: 'Sign in',
  notice: 'An educational tool for trained perfusionists. Not for emergency or patient-specific decisions.',
  offline: 'Signing in needs a connection.',
  retainedData: {
    notice: 'Your session ended. Sign in again to pick up where you left off.',
    remove: 'Remove my data from this phone',
    title: 'Remove your data from this phone?',
    message: 'Changes that haven’t synced will be lost. Everything else stays in your account.',
    confirm: 'Remove',
  },
  // Increment DISCLAIMER_VERSION in domain when the meaning of this text changes.
  disclaimer: {
    title: 'Before you start',
    introduction: 'Primed is an informational and educational tool for trained perfusionists.',
    points: {
      advice: {
        title: 'Not medical advice',
        description: 'It does not give medical advice, diagnosis or treatment.',
      },
      verification: {
        title: 'Verify what matters',
        description: 'Answers can be wrong. Check critical information independently.',
      },
      emergencies: {
        title: 'Not for emergencies',
        description: 'Do not rely on it for emergency or patient-specific decisions.',
      },
      identifiers: {
        title: 'No patient identifiers',
        description: 'Your e-mail, content and account ID are linked to you. Keep patient details out.',
      },
    },
    checkbox: 'I understand',
  },
} as const;
