import {
  GoogleOneTapSignIn,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';
import { Button } from '@/components/ui/Button';
import { getBuildSettings } from './buildSettings';
import type { IdentityService } from './services';

export const platformIdentity: IdentityService = {
  SignInButton: Button,
  async requestIdToken(hashedNonce) {
    const webClientId = getBuildSettings().googleWebClientId;
    GoogleOneTapSignIn.configure({ webClientId, nonce: hashedNonce });
    await GoogleOneTapSignIn.checkPlayServices();
    const response = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (isSuccessResponse(response)) return { provider: 'google', idToken: response.data.idToken };
    if (isCancelledResponse(response)) return null;
    throw new Error(`Google sign-in ended with response type "${response.type}"`);
  },
};
