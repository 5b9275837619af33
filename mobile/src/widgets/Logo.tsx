import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../theme';

const FLAME_PATH =
  'M50 0C52 18 73 29 73 47C73 60 63 68 50 68C37 68 27 60 27 47C27 39 31 33 36 28C37 33 39 36 42 37C40 24 43 10 50 0ZM50 39C45 46 41 50 41 55C41 60 45 64 50 64C55 64 59 60 59 55C59 50 55 46 50 39Z';
const LAMP_PATH = 'M0 76H100C97 91 82 101 62 103V109H73V116H27V109H38V103C18 101 3 91 0 76Z';

export const Logo = ({ width }: { width: number }): ReactElement => (
  <Svg aria-hidden width={width} height={width * 1.16} viewBox="0 0 100 116">
    <Path d={FLAME_PATH} fill={colors.accentLight} fillRule="evenodd" />
    <Path d={LAMP_PATH} fill={colors.accent} />
  </Svg>
);
