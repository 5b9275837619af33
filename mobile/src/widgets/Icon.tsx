import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

import { type ColorName, colors } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the label. */
export const Icon = ({ name, size = 24, color = 'accent' }: IconProps): ReactElement => (
  <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
);
