/** Sent as `cookie` by the web app. Another site cannot set a header, so it also stops forged requests. */
export const SESSION_HEADER = 'x-plumbline-session';

/** Names the account that a request is meant for. The server answers 401 if the token is another's. */
export const ACCOUNT_HEADER = 'x-plumbline-account';
