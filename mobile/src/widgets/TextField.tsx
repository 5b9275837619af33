import { type ReactElement, type ReactNode, type Ref, useEffect, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, useWindowDimensions, View } from 'react-native';

import { colors, MIN_TARGET_SIZE, textStyles } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './icon-buttons';

const SEARCH_DEBOUNCE_MS = 250;

interface FieldFrameProps {
  label: string;
  hasError?: boolean;
  children?: ReactNode;
}

/** A label over an underlined row. */
export const FieldFrame = ({ label, hasError, children }: FieldFrameProps): ReactElement => (
  <View>
    <AppText variant="detail">{label}</AppText>
    <View style={[styles.underline, hasError && styles.errorUnderline]}>{children}</View>
  </View>
);

type TextFieldProps = FieldFrameProps & TextInputProps & { ref?: Ref<TextInput> };

export const TextField = ({
  label,
  hasError,
  children,
  secureTextEntry,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const [isRevealed, setIsRevealed] = useState(false);
  const { fontScale } = useWindowDimensions();

  return (
    <FieldFrame label={label} hasError={hasError}>
      <TextInput
        aria-label={label}
        secureTextEntry={secureTextEntry && !isRevealed}
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        style={[
          styles.input,
          inputProps.multiline && [
            styles.multiline,
            { minHeight: 80 * fontScale, maxHeight: 120 + 80 * fontScale },
          ],
        ]}
        {...inputProps}
      />
      {secureTextEntry && (
        <IconButton
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      {children}
    </FieldFrame>
  );
};

/** Reports the trimmed text once typing pauses. `onSearch` must be stable. */
export const SearchField = ({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (searchText: string) => void;
}): ReactElement => {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <TextField
      label={label}
      value={text}
      onChangeText={setText}
      maxLength={100}
      autoCorrect={false}
      enterKeyHint="search"
    >
      {text ? (
        <IconButton label="Clear" icon="close" onPress={() => setText('')} />
      ) : (
        <View style={styles.searchIcon}>
          <Icon name="search-outline" />
        </View>
      )}
    </TextField>
  );
};

const styles = StyleSheet.create({
  underline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.accent,
  },
  errorUnderline: { borderBottomColor: colors.error },
  // A line height misaligns the text of a single-line input on iOS.
  input: {
    ...textStyles.input,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 8,
  },
  searchIcon: { width: MIN_TARGET_SIZE, alignItems: 'center' },
  multiline: { textAlignVertical: 'top' },
});
