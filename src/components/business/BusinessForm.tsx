import { useState, type ReactNode } from 'react';
import { SettingsButton } from '@/components/shell/BusinessHeader';
import { DiscardDialog } from '@/components/ui/ConfirmDialog';
import { LinkButton } from '@/components/ui/LinkButton';
import { WarningMessage } from '@/components/ui/Messages';
import { SaveButton } from '@/components/ui/SaveButton';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { DEFAULT_CURRENCY_CODE } from '@/domain/currencies';
import { fieldSchemas, type Business } from '@/domain/records';
import { parseName } from '@/domain/validation';
import { deleteBusiness } from '@/lib/db/businesses';
import { restoreRecord, saveRecord } from '@/lib/db/localEdits';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { hasVisibleError, useField } from '@/lib/hooks/useField';
import { useDatabase } from '@/lib/hooks/useRuntime';
import { useSubmission } from '@/lib/hooks/useSubmission';
import { showSnackbar } from '@/store/snackbar';
import { DeleteBusinessDialog } from './DeleteBusinessDialog';
import { CurrencyField, StateField } from './RegionFields';

interface BusinessFormProps {
  /** The business to edit, or null to create one. */
  business: Business | null;
  /** True when the account has no business yet, so there is no screen to go back to. */
  isFirstScreen?: boolean;
  onCreated?: (businessId: string) => void;
}

export function BusinessForm({
  business,
  isFirstScreen = false,
  onCreated,
}: BusinessFormProps): ReactNode {
  const database = useDatabase();
  const { submitOperation, isSubmitted, failureMessage } = useSubmission();
  const initial = business ?? { name: '', currency: DEFAULT_CURRENCY_CODE, state: null };
  const name = useField(
    initial.name,
    (text) => parseName(fieldSchemas.business.shape.name, text),
    isSubmitted,
  );
  const [currency, setCurrency] = useState(initial.currency);
  const [state, setState] = useState(initial.state);
  const [id] = useState(() => business?.id ?? database.generateId());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const guard = useDiscardGuard(
    name.isDirty || currency !== initial.currency || state !== initial.state,
  );

  function submitBusiness(): void {
    submitOperation(async () => {
      if (name.value === undefined) return;
      const createdAt = business?.createdAt ?? database.getCurrentTime().toISOString();
      await saveRecord(database, 'business', { name: name.value, currency, state, createdAt }, id);
      if (business) {
        showSnackbar(`Saved ${name.value}`, () => saveRecord(database, 'business', business, id));
        guard.closeScreen();
      } else {
        guard.disableGuard();
        onCreated?.(id);
      }
    });
  }

  function confirmDelete(): void {
    setIsConfirmingDelete(false);
    submitOperation(async () => {
      await deleteBusiness(database, id);
      showSnackbar(`Deleted ${initial.name}`, () => restoreRecord(database, 'business', id));
      guard.closeScreen();
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={business ? 'Edit business' : 'New business'}
          hasBackButton={!isFirstScreen}
        >
          {isFirstScreen && <SettingsButton />}
        </ScreenHeader>
      }
      footer={
        <SaveButton
          label={business ? 'Save' : 'Create business'}
          isDisabled={hasVisibleError([name])}
          failureMessage={failureMessage}
          onPress={submitBusiness}
        />
      }
    >
      <ScrollBody>
        {!business && <Text color="muted">A name is all you need to start.</Text>}
        <TextField
          label="Business name"
          autoFocus={!business}
          autoCapitalize="words"
          onSubmitEditing={submitBusiness}
          {...name.inputProps}
        />
        <CurrencyField value={currency} onChange={setCurrency} />
        {business && currency !== business.currency && (
          <WarningMessage text="Changing the currency relabels your amounts. It does not convert them." />
        )}
        <StateField value={state} onChange={setState} />
        <Text variant="caption" color="muted">
          The state is optional. It is used only for your tax estimate.
        </Text>
        {business && (
          <LinkButton
            label="Delete business"
            icon="trash-can-outline"
            color="expense"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </ScrollBody>
      <DiscardDialog guard={guard} />
      {business && isConfirmingDelete && (
        <DeleteBusinessDialog
          business={business}
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
