import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, TextInput, type HostInstance, type TextInputProps } from 'react-native';

import { useColors } from '@/hooks/useTheme';

import { useAnnouncement } from './announce';
import { Box } from './elements';
import { RTL_PROPS } from './Themed';
import { Txt } from './Txt';

export const InSheet = createContext(false);

let focusIsInSheet = false;

/** The focused input, unless it is in a sheet, which keeps it in view by itself. */
export function focusedPageInput(): HostInstance | null {
  return focusIsInSheet ? null : TextInput.State.currentlyFocusedInput();
}

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Unlike Text, an input does not mirror its alignment on phones. */
export function Input({ style, onFocus, ...props }: InputProps): ReactElement {
  const inSheet = useContext(InSheet);
  const { ink, muted } = useColors();
  // The sheet's own input moves it clear of the keyboard, but throws in a browser.
  const Native = inSheet && Platform.OS !== 'web' ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  const look = {
    color: ink,
    fontFamily: 'PlexArabic',
    fontSize: 16,
    minHeight: 48,
    minWidth: 0,
    textAlign: 'right',
  } as const;
  const focus: InputProps['onFocus'] = (event) => {
    focusIsInSheet = inSheet;
    onFocus?.(event);
  };
  return <Native {...RTL_PROPS} placeholderTextColor={muted} style={[look, style]} onFocus={focus} {...props} />;
}

export interface FieldProps extends InputProps {
  label: string;
  error?: string;
  className?: string;
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Txt role="alert" size="sm" tone="danger">
      {message}
    </Txt>
  ) : null;
}

export function Field({ label, error, className = '', style, ...props }: FieldProps): ReactElement {
  const colors = useColors();
  const box = {
    borderWidth: 1,
    borderRadius: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    backgroundColor: colors.card,
    borderColor: error ? colors.danger : colors.edge,
  };
  return (
    <Box className={`gap-1 ${className}`}>
      <Txt strong size="sm" tone="muted">
        {label}
      </Txt>
      <Input
        aria-label={label}
        style={[box, props.multiline && { minHeight: 96, textAlignVertical: 'top' }, style]}
        {...props}
      />
      <FieldError message={error} />
    </Box>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A field of a form. `error` shows while the form has none of its own. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const change = (text: string): void => {
    onChange(text);
    onChangeText?.(text);
  };
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={change}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}
