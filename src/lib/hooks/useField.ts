import { useState } from 'react';
import type { ParseResult } from '@/domain/validation';

export interface Field<Value> {
  /** Undefined while the text is invalid. */
  value: Value | undefined;
  isDirty: boolean;
  /** Spread onto a `TextField`. */
  inputProps: { value: string; error: string | undefined; onChangeText: (text: string) => void };
}

/** True for empty text, and for the start of a number such as "0.5". */
function isIncompleteText(text: string): boolean {
  return /^0?([.,]0*)?$/.test(text);
}

/** Incomplete text is an error only once `isSubmitted`. */
export function getVisibleError(
  text: string,
  error: string | undefined,
  isSubmitted: boolean,
): string | undefined {
  return isSubmitted || !isIncompleteText(text) ? error : undefined;
}

/** Holds a text field's state and parses it. */
export function useField<Value>(
  initialText: string,
  parseText: (text: string) => ParseResult<Value>,
  isSubmitted: boolean,
): Field<Value> {
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? initialText;
  const { value, error } = parseText(text);
  return {
    value,
    isDirty: text !== initialText,
    inputProps: {
      value: text,
      error: getVisibleError(text, error, isSubmitted),
      onChangeText: setEditedText,
    },
  };
}

export function hasVisibleError(fields: readonly Field<unknown>[]): boolean {
  return fields.some((field) => field.inputProps.error !== undefined);
}
