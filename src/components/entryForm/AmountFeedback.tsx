/** The amount card also shows the form's messages, because a snackbar would cover its fields. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { undoMessage } from '@/components/ui/SnackbarHost';
import { Text } from '@/components/ui/Text';
import { FieldLabel } from '@/components/ui/TextField';
import { applyListPrice, computeListPriceCents } from '@/domain/entryDraft';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { useSnackbar } from '@/store/snackbar';
import { NetPreview } from './NetPreview';
import type { EntryFormState } from './useEntryForm';

/** Undo after a save, the way back to price × quantity after a discount, or else the label. */
export function AmountAction({
  form: { draft, updateDraft },
}: {
  form: EntryFormState;
}): ReactNode {
  const money = useMoneyFormat();
  const message = useSnackbar((state) => state.message);
  if (message?.undoChange) return <LinkButton label="Undo" onPress={() => undoMessage(message)} />;

  const listPriceCents = computeListPriceCents(draft, money);
  if (listPriceCents === null || listPriceCents === money.parseAmount(draft.amountText).value) {
    return <FieldLabel text="Amount" />;
  }
  return (
    <LinkButton
      label={`Use ${money.formatShortAmount(listPriceCents)}`}
      onPress={() => updateDraft((current) => applyListPrice(current, money))}
    />
  );
}

export function AmountStatus({ form }: { form: EntryFormState }): ReactNode {
  const messageText = useSnackbar((state) => state.message?.text);
  useAnnouncement(messageText);
  if (messageText === undefined)
    return <NetPreview date={form.draft.date} input={form.input} editedEntry={form.editedEntry} />;
  return (
    <View aria-live="polite">
      <Text variant="control" color="brand">
        {messageText}
      </Text>
    </View>
  );
}
