import type { ComponentType } from 'react';
import type { SessionRequest } from '@/domain/syncProtocol';
import type { TokenStore } from '@/lib/account/tokenCache';
import type { SqlConnection } from '@/lib/db/connection';
import type { Preferences } from '@/store/preferences';

export interface DatePickerProps {
  title: string;
  /** `YYYY-MM-DD`, as are `maximumDate` and the selected date. */
  initialDate: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
}

export interface SignInButtonProps {
  label: 'Sign in' | 'Sign in again' | 'Create account';
  onPress: () => void;
}

export interface IdentityService {
  /** Shows the platform's sign-in. Resolves to null when the user cancels it. */
  requestIdToken: (hashedNonce: string) => Promise<Omit<SessionRequest, 'nonce'> | null>;
  SignInButton: ComponentType<SignInButtonProps>;
}

export interface SharingService {
  shareCsv: (fileName: string, csvText: string) => Promise<void>;
  sharePdf: (fileName: string, html: string) => Promise<void>;
}

/** Everything that the app needs from a device. An entry point hands it to `startApp`. */
export interface Services {
  serverUrl: string;
  /** Returns the same connection on every call. */
  openConnection: () => Promise<SqlConnection>;
  generateId: () => string;
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  /** Applies the user's choice to what the system draws, such as keyboards and dialogs. */
  applyAppearance: (appearance: Preferences['appearance']) => void;
  playHapticTick: () => void;
  identity: IdentityService;
  tokenStore: TokenStore;
  sharing: SharingService;
  /** Shows a date picker for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
