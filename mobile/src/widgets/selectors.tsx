import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layoutStyles, radii, SCREEN_MARGIN } from '../theme';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { AppText } from './AppText';
import { IconButton } from './icon-buttons';
import { PressTarget, TAB_ROLE } from './PressTarget';
import type { PressHandler } from './use-async-action';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface SelectorProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  options,
  value,
  onChange,
}: SelectorProps<Value>): ReactElement => {
  const isStacked = useIsTextLarge() && options.length > 2;

  return (
    <View role="tablist" style={[styles.segments, isStacked && styles.stackedSegments]}>
      {options.map((option) => (
        <PressTarget
          key={option.value}
          role={TAB_ROLE}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            option.label.includes(' ') && layoutStyles.shrink,
            option.value === value && styles.selectedSegment,
          ]}
        >
          <AppText variant="control" isCentered>
            {option.label}
          </AppText>
        </PressTarget>
      ))}
    </View>
  );
};

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: PressHandler;
  role?: 'checkbox' | 'radio';
}

export const Chip = ({ label, isSelected, onPress, role = 'checkbox' }: ChipProps): ReactElement => (
  <PressTarget role={role} aria-checked={isSelected} onPress={onPress} style={styles.chipTarget}>
    <View style={[styles.chip, isSelected && styles.selectedChip]}>
      <AppText variant="detail" color={isSelected ? 'screen' : 'text'}>
        {label}
      </AppText>
    </View>
  </PressTarget>
);

export const ChipRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.chips}>{children}</View>
);

/** The chips of a single choice, to be placed in a `ChipRow`. */
export const ChoiceChips = <Value extends string | null>({
  options,
  value,
  onChange,
}: SelectorProps<Value>): ReactElement[] =>
  options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

interface PeriodStepperProps {
  title: string;
  unitName: 'day' | 'month';
  onStep: (direction: 1 | -1) => void;
  isAtEnd?: boolean;
}

export const PeriodStepper = ({ title, unitName, onStep, isAtEnd }: PeriodStepperProps): ReactElement => (
  <View style={styles.stepper}>
    <IconButton label={`Previous ${unitName}`} icon="chevron-back" onPress={() => onStep(-1)} />
    <AppText role="heading" variant="title" isCentered style={layoutStyles.fill}>
      {title}
    </AppText>
    <IconButton
      label={`Next ${unitName}`}
      icon="chevron-forward"
      isDisabled={isAtEnd}
      onPress={() => onStep(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  segments: {
    flexDirection: 'row',
    overflow: 'hidden',
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 8,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  segment: { flexGrow: 1, paddingHorizontal: 8 },
  stackedSegments: { flexDirection: 'column' },
  selectedSegment: { backgroundColor: colors.primary },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  chipTarget: { maxWidth: '100%', paddingVertical: 4 },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 15,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 24,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  stepper: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
});
