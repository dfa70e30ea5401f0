export const lock = {
  prompt: 'Unlock Plumbline',
  title: 'Plumbline is locked',
  body: 'Use your face or fingerprint to carry on where you left off.',
  unlock: 'Unlock',
  usePassword: 'Sign in with password',
  triesLeft_one: 'That did not match. One more try, then you will need your password.',
  triesLeft_other: 'That did not match. {{count}} tries left.',
  unavailable: 'Biometric unlock is not available just now. Sign in with your password.',
  notEnabled: 'Biometric unlock was not turned on, because the device did not confirm it was you.',
  offer: {
    title: 'Keep your clients’ records locked',
    body: 'Plumbline can ask for your face or fingerprint when it opens, and after five minutes in the background.',
    accept: 'Turn on biometric unlock',
    decline: 'Not now',
  },
  setting: {
    label: 'Biometric unlock',
    detail: 'Asked for on launch and after 5 minutes in the background, on this device.',
    none: 'This device or browser has no fingerprint or face unlock set up.',
  },
};
