import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Chevron } from './rows';
import type { PressHandler } from './use-async-action';

interface LinkCardProps {
  title: string;
  detail?: string | null;
  onPress: PressHandler;
  children?: ReactNode;
}

/** A card that opens another screen. */
export const LinkCard = ({ title, detail, onPress, children }: LinkCardProps): ReactElement => (
  <Card onPress={onPress}>
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="detail" numberOfLines={3}>
          {detail}
        </AppText>
      </View>
      <Chevron />
    </View>
    {children}
  </Card>
);
