import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { type ColorName, colors } from '../theme';

/** Decorative: the text beside it states the same numbers. */
export const ProgressBar = ({ fraction, color }: { fraction: number; color: ColorName }): ReactElement => (
  <View aria-hidden>
    <Bar
      progress={fraction}
      width={null}
      height={5}
      borderWidth={0}
      animated={false}
      color={colors[color]}
      unfilledColor={colors.border}
    />
  </View>
);
