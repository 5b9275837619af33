import { formatLocalDate, formatLocalTime } from '@lucerna/contract';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';

import { useDeviceServices } from '../../services/services-context';
import { layoutStyles, MIN_TARGET_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../icon-buttons';
import { LiveText } from '../LiveText';
import { SwitchRow } from '../rows';
import { ChipRow, ChoiceChips } from '../selectors';
import { FieldFrame, TextField } from '../TextField';
import type { CustomControlProps, FieldDescriptor, TextFieldType } from './field-descriptor';

const VERBATIM_INPUT: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

const TEXT_INPUT_PROPS: Record<TextFieldType, TextInputProps> = {
  text: {},
  multiline: { multiline: true },
  name: { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
  email: { ...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  password: { ...VERBATIM_INPUT, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM_INPUT, secureTextEntry: true, autoComplete: 'new-password' },
  // The decimal keypad of iOS has no minus sign.
  coordinate: { ...VERBATIM_INPUT, keyboardType: 'numbers-and-punctuation' },
};

export type EnterKeyProps = Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;

export function isTextField({ type }: { type: string }): boolean {
  return type in TEXT_INPUT_PROPS;
}

interface FieldControlProps<Values> extends Omit<CustomControlProps<Values>, 'label'> {
  descriptor: FieldDescriptor<Values>;
  value: unknown;
  hasError: boolean;
  inputRef: Ref<TextInput>;
  /** Applies to a text field of one line. */
  enterKeyProps?: EnterKeyProps;
}

export const FieldControl = <Values,>({
  descriptor,
  values,
  value,
  hasError,
  inputRef,
  onChange,
  trackRequest,
  enterKeyProps,
}: FieldControlProps<Values>): ReactElement => {
  const { DateTimeInput } = useDeviceServices();
  const { label } = descriptor;

  switch (descriptor.type) {
    case 'custom':
      return descriptor.renderControl({ label, values, onChange, trackRequest });
    case 'switch':
      return <SwitchRow label={label} detail={descriptor.hint} value={value === true} onChange={onChange} />;
    case 'choice':
      return (
        <View role="radiogroup" aria-label={label}>
          <AppText variant="detail">{label}</AppText>
          <ChipRow>
            <ChoiceChips options={descriptor.options} value={value as string | null} onChange={onChange} />
          </ChipRow>
        </View>
      );
    case 'stepper': {
      const count = Number(value);
      return (
        <FieldFrame label={label} hasError={hasError}>
          <LiveText variant="input" style={layoutStyles.fill}>
            {String(count)}
          </LiveText>
          <IconButton
            label={`Decrease ${label}`}
            icon="remove-circle-outline"
            isDisabled={count <= descriptor.min}
            onPress={() => onChange(count - 1)}
          />
          <IconButton
            label={`Increase ${label}`}
            icon="add-circle-outline"
            isDisabled={count >= descriptor.max}
            onPress={() => onChange(count + 1)}
          />
        </FieldFrame>
      );
    }
    case 'date':
    case 'time': {
      const text = String(value);
      const isDate = descriptor.type === 'date';
      const formattedValue =
        text && (isDate ? formatLocalDate(text, 'EEEE, MMMM d, yyyy') : formatLocalTime(text));
      return (
        <FieldFrame label={label} hasError={hasError}>
          <View style={layoutStyles.fill}>
            <DateTimeInput mode={descriptor.type} value={text} accessibilityLabel={label} onChange={onChange}>
              <View style={[layoutStyles.row, styles.pickerValue]}>
                <AppText variant="input" color={text ? 'text' : 'detail'} style={layoutStyles.fill}>
                  {formattedValue || `Choose a ${descriptor.type}`}
                </AppText>
                <Icon name={isDate ? 'calendar-outline' : 'time-outline'} />
              </View>
            </DateTimeInput>
          </View>
          {descriptor.isClearable && text !== '' && (
            <IconButton label="Clear" icon="close" onPress={() => onChange('')} />
          )}
        </FieldFrame>
      );
    }
    default:
      return (
        <TextField
          ref={inputRef}
          label={label}
          hasError={hasError}
          value={String(value)}
          onChangeText={onChange}
          {...(descriptor.type !== 'multiline' && enterKeyProps)}
          {...TEXT_INPUT_PROPS[descriptor.type]}
        />
      );
  }
};

const styles = StyleSheet.create({
  pickerValue: { minHeight: MIN_TARGET_SIZE, paddingRight: 12 },
});
