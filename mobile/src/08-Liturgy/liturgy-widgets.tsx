import type { LiturgyDay } from '@lucerna/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layoutStyles, liturgicalColors } from '../theme';
import { AppText, SectionTitle } from '../widgets/AppText';
import { Card, Divider } from '../widgets/Card';

export const CelebrationHeading = ({ day: { title, color } }: { day: LiturgyDay }): ReactElement => (
  <Card style={styles.celebration}>
    <AppText variant="title" isCentered>
      {title}
    </AppText>
    <View style={[layoutStyles.row, styles.colorLabel]}>
      <View style={[styles.swatch, { backgroundColor: liturgicalColors[color] }]} />
      <AppText variant="detail" style={layoutStyles.shrink}>{`Liturgical color: ${color}`}</AppText>
    </View>
  </Card>
);

interface ReadingProps {
  heading: string;
  citation: string;
  text: string | null;
}

export const Reading = ({ heading, citation, text }: ReadingProps): ReactElement => (
  <View style={styles.reading}>
    <View>
      <SectionTitle>{heading}</SectionTitle>
      <AppText color="detail">{citation}</AppText>
    </View>
    {text?.split('\n\n').map((paragraph, paragraphIndex) => (
      <View key={paragraphIndex} style={paragraph.includes('\n') && styles.stanza}>
        {paragraph.split('\n').map((line, lineIndex) => (
          <AppText key={lineIndex} variant="scripture" selectable>
            {line}
          </AppText>
        ))}
      </View>
    )) ?? (
      <AppText>
        The text of this reading is not available. You can find the passage in your Bible or missal.
      </AppText>
    )}
  </View>
);

export const SaintCard = ({
  day: { saintName, saintBio, saintPrayer },
}: {
  day: LiturgyDay;
}): ReactElement => (
  <Card>
    <AppText role="heading" variant="title">
      {saintName}
    </AppText>
    <AppText selectable>{saintBio}</AppText>
    <Divider />
    <AppText variant="detail" color="accent">
      Prayer
    </AppText>
    <AppText variant="scripture" selectable>
      {saintPrayer}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  celebration: { alignItems: 'center', gap: 4 },
  colorLabel: { gap: 8, maxWidth: '100%' },
  swatch: { width: 14, height: 14, borderWidth: 1, borderColor: colors.detail, borderRadius: 7 },
  reading: { gap: 14, marginBottom: 10 },
  // The gap tells a new line of poetry from a wrapped one.
  stanza: { gap: 4, paddingLeft: 12, borderLeftWidth: 2, borderLeftColor: colors.divider },
});
