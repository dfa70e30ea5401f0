import type { SignedOutRoutes } from '@/lib/routes';

export const SIGNED_OUT_PATHS: Record<keyof SignedOutRoutes, string> = {
  Welcome: 'welcome',
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  CodeSignIn: 'sign-in/code',
  ForgotPassword: 'forgot-password',
};

/** The address that was opened while signed out. Signing in carries on to it. */
export const returnAddress = {
  path: '/',
  /** False once someone has used the app, whose place is their own. */ wanted: true,
};

export const isSignedOutPath = (path: string): boolean =>
  Object.values(SIGNED_OUT_PATHS).includes(path.replace(/^\/|\/?(\?.*)?$/g, ''));
