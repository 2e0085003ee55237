import type { ReactNode } from 'react';
import { SaveButton } from '@/components/ui/SaveButton';
import { Sheet, SheetForm } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { formatDate } from '@/domain/calendar';
import type { GoalProgress } from '@/domain/goals';
import { saveGoal } from '@/lib/db/goals';
import { revertRecord } from '@/lib/db/localEdits';
import { hasVisibleError, useField } from '@/lib/hooks/useField';
import { useDatabase } from '@/lib/hooks/useRuntime';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { useSubmission } from '@/lib/hooks/useSubmission';
import { showSnackbar } from '@/store/snackbar';
import { blockDoubleTap } from '@/store/touchBlocking';

interface GoalSheetProps {
  month: string;
  goal: GoalProgress | null;
  onClose: () => void;
}

export function GoalSheet({ month, goal, onClose }: GoalSheetProps): ReactNode {
  const database = useDatabase();
  const businessId = useBusiness().id;
  const money = useMoneyFormat();
  const { submitOperation, isSubmitted, failureMessage } = useSubmission();
  const target = useField(
    goal ? money.formatForInput(goal.targetCents) : '',
    money.parseAmount,
    isSubmitted,
  );
  const title = `${formatDate(month, 'month')} goal`;

  function submitGoal(): void {
    submitOperation(async () => {
      if (target.value === undefined) return;
      const { id } = await saveGoal(database, { businessId, month, targetCents: target.value });
      showSnackbar(`Saved ${title}`, () =>
        revertRecord(database, 'goal', id, goal && { ...goal, businessId }),
      );
      blockDoubleTap();
      onClose();
    });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SheetForm
        isDirty={target.isDirty}
        footer={
          <SaveButton
            isDisabled={hasVisibleError([target])}
            failureMessage={failureMessage}
            onPress={submitGoal}
          />
        }
      >
        <TextField
          label="Revenue target"
          inputMode="decimal"
          placeholder={money.formatAmount(0)}
          autoFocus
          selectTextOnFocus={goal !== null}
          onSubmitEditing={submitGoal}
          {...target.inputProps}
        />
        <Text variant="caption" color="muted">
          Your earnings count toward it. Expenses are not taken off.
        </Text>
      </SheetForm>
    </Sheet>
  );
}
