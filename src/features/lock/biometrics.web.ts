import type { Biometrics } from './lock.machine';

const ES256 = -7;
const RS256 = -257;

const challenge = (): BufferSource => crypto.getRandomValues(new Uint8Array(32));

/** WebAuthn's platform authenticator. Like a phone's prompt, it gates this device and is never sent to the server. */
export const biometrics: Biometrics = {
  available: async () =>
    'PublicKeyCredential' in window && PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),

  async enrol({ id, email }) {
    const publicKey: PublicKeyCredentialCreationOptions = {
      challenge: challenge(),
      rp: { name: 'Plumbline' },
      user: { id: new TextEncoder().encode(id), name: email, displayName: email },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
    };
    const made = await navigator.credentials.create({ publicKey }).catch(() => null);
    return made instanceof PublicKeyCredential ? JSON.stringify([...new Uint8Array(made.rawId)]) : null;
  },

  async verify(credential) {
    // A browser refuses to prompt from a window without focus, which is no fault of the user's.
    if (!document.hasFocus()) return 'cancelled';
    const publicKey: PublicKeyCredentialRequestOptions = {
      challenge: challenge(),
      allowCredentials: [
        { type: 'public-key', id: Uint8Array.from(JSON.parse(credential)), transports: ['internal'] },
      ],
      userVerification: 'required',
    };
    // WebAuthn does not tell a failed match from a dismissed prompt, so both count.
    return navigator.credentials.get({ publicKey }).then(
      (proof) => (proof ? 'passed' : 'failed'),
      () => 'failed',
    );
  },
};
