import type { IdentityService } from './services';

/** Sign in with Apple in `identity.ios.tsx`, and with Google in `identity.android.ts`. */
export const platformIdentity: IdentityService;
