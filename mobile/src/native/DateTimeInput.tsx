import { useState, type ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimeInputProps } from '../services/device-services';
import { formatPickerDate, parsePickerValue, PICKER_TIME_ZONE } from './picker-value';

export const DateTimeInput = ({
  mode,
  value,
  accessibilityLabel,
  onChange,
  children,
}: DateTimeInputProps): ReactElement => {
  // Fixed while the picker is open, because Android resets the selection when `date` changes.
  const [initialDate, setInitialDate] = useState<Date>();

  const openPicker = (): void => {
    Keyboard.dismiss();
    setInitialDate(parsePickerValue(mode, value));
  };

  const closePicker = (): void => setInitialDate(undefined);

  const handleConfirm = (date: Date): void => {
    closePicker();
    onChange(formatPickerDate(mode, date));
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-valuetext={value}
        onPress={openPicker}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      <DateTimePickerModal
        isVisible={initialDate !== undefined}
        mode={mode}
        date={initialDate}
        timeZoneName={PICKER_TIME_ZONE}
        onConfirm={handleConfirm}
        onCancel={closePicker}
      />
    </>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
