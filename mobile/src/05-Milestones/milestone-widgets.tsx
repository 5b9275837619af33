import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../theme';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { AppText } from '../widgets/AppText';
import { Card } from '../widgets/Card';
import { Logo } from '../widgets/Logo';

interface EarnedMilestoneCardProps {
  caption: string;
  title: string;
  detail: string;
}

export const EarnedMilestoneCard = ({ caption, title, detail }: EarnedMilestoneCardProps): ReactElement => (
  <Card outlineColor="accent" style={layoutStyles.row}>
    <Logo width={useIsTextLarge() ? 28 : 44} />
    <View style={layoutStyles.fill}>
      <AppText variant="detail" color="accent">
        {caption}
      </AppText>
      <AppText variant="title">{title}</AppText>
      <AppText variant="detail">{detail}</AppText>
    </View>
  </Card>
);
