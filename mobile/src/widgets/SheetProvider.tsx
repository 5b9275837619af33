import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRequestFailure } from '../store/request-error';
import { colors, layoutStyles, SCREEN_MARGIN } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorMessage } from './ErrorMessage';
import { ActionRow } from './rows';
import { type SheetContent, SheetContext } from './sheet-context';
import { SheetModal } from './SheetModal';
import { TextField } from './TextField';

const INPUT_DELAY_MS = 600;

const Sheet = ({ content, onClose }: { content: SheetContent; onClose: () => void }): ReactElement => {
  const {
    title,
    subtitle,
    message,
    commentLabel,
    menuItems,
    buttons,
    dismissLabel = buttons ? 'Go back' : 'Close',
  } = content;
  const insets = useSafeAreaInsets();
  const [comment, setComment] = useState('');
  // A native modal covers the toasts, so the sheet shows its own errors.
  const [error, setError] = useState<{ content: SheetContent; message: string }>();
  const [interactiveContent, setInteractiveContent] = useState<SheetContent>();
  const isBusy = useRef(false);

  const runChoice = async (action: () => unknown): Promise<void> => {
    if (isBusy.current) return;
    isBusy.current = true;
    setError(undefined);
    try {
      await action();
      onClose();
    } catch (caughtError) {
      setError({ content, message: getRequestFailure(caughtError).message });
    }
    isBusy.current = false;
  };

  // The sheet stays open during a request, so that a failure is not missed.
  const dismissSheet = (): void => {
    if (!isBusy.current) onClose();
  };

  // A sheet opens under the finger, so the second tap of a double tap would answer or dismiss it.
  useEffect(() => {
    const timer = setTimeout(() => setInteractiveContent(content), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <SheetModal aria-label={title} onRequestClose={dismissSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { paddingTop: insets.top }, content !== interactiveContent && styles.inert]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => (comment ? Keyboard.dismiss() : dismissSheet())}
          style={styles.scrim}
        />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
        >
          <View style={styles.text}>
            <AppText role="heading" variant="subheading">
              {title}
            </AppText>
            <AppText selectable>{subtitle}</AppText>
            <AppText color="detail">{message}</AppText>
          </View>
          {commentLabel !== undefined && (
            <TextField label={commentLabel} value={comment} onChangeText={setComment} maxLength={500} />
          )}
          {menuItems && (
            <View>
              {menuItems.map(
                (item, index) =>
                  item && <ActionRow key={index} {...item} onPress={() => runChoice(item.onPress)} />,
              )}
            </View>
          )}
          <ErrorMessage message={error?.content === content ? error.message : undefined} />
          <View style={layoutStyles.stack}>
            {buttons?.map(({ label, onPress }) => (
              <Button key={label} label={label} onPress={() => runChoice(() => onPress(comment))} />
            ))}
            <Button variant="outline" label={dismissLabel} onPress={dismissSheet} />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SheetModal>
  );
};

/** Hosts one modal for the whole app: iOS cannot present a modal while it dismisses another. */
export const SheetProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const [content, setContent] = useState<SheetContent | null>(null);
  // A choice can open the next sheet, which must stay open.
  const closeSheet = (): void => setContent((current) => (current === content ? null : current));

  return (
    <SheetContext value={setContent}>
      <View collapsable={false} aria-hidden={content !== null} style={layoutStyles.fill}>
        {children}
      </View>
      {content && <Sheet content={content} onClose={closeSheet} />}
    </SheetContext>
  );
};

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  scrim: { flexGrow: 1, minHeight: 24, outlineWidth: 0 },
  sheet: { flexGrow: 0, borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: colors.sheet },
  content: { gap: 18, paddingHorizontal: SCREEN_MARGIN, paddingTop: 24 },
  text: { gap: 6 },
  inert: { pointerEvents: 'none' },
});
