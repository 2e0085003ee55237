import { Button } from '@/components/ui/Button';
import type { IdentityService } from '@/lib/services/services';
import { FONT_FAMILIES, LIGHT_COLORS as colors } from '@/theme/tokens';

const DIALOG_HTML = `
  <style>
    dialog { width: 260px; border: 0; border-radius: 20px; padding: 20px; color: ${colors.text};
      background: ${colors.page}; }
    dialog::backdrop { background: ${colors.backdrop}; }
    dialog form, dialog label { display: grid; gap: 10px; font: 15px ${FONT_FAMILIES.regular}; }
    dialog input, dialog button { padding: 13px; font: inherit; color: inherit; background: none;
      border: 1px solid ${colors.line}; border-radius: 12px; }
    dialog button[value=submit] { background: ${colors.brand}; color: ${colors.onFill}; }
  </style>
  <form method="dialog">
    This stands in for Apple and Google. Any address works, and the same one is the same account.
    <label>Test email <input type="email" required autofocus></label>
    <button value="submit">Use this email</button>
    <button formnovalidate>Cancel</button>
  </form>`;

/** Resolves to null when the dialog is cancelled. */
function promptForEmail(): Promise<string | null> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Test sign-in';
  dialog.innerHTML = DIALOG_HTML;
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      const email = dialog.querySelector('input')?.value ?? null;
      dialog.remove();
      resolve(dialog.returnValue === 'submit' ? email : null);
    };
  });
}

/** Gets a Google-shaped token from the dev server, so that the server's real verifier runs. */
export function createTestIdentity(serverUrl: string): IdentityService {
  return {
    SignInButton: Button,
    async requestIdToken(hashedNonce) {
      const email = await promptForEmail();
      if (email === null) return null;
      const response = await fetch(`${serverUrl}/dev/id-token`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email, nonce: hashedNonce }),
        signal: AbortSignal.timeout(10_000),
      });
      if (!response.ok) throw new Error(`POST /dev/id-token returned status ${response.status}`);
      const { idToken } = (await response.json()) as { idToken: string };
      return { provider: 'google', idToken };
    },
  };
}
