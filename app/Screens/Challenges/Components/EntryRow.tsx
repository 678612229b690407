import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Caption } from '@Components/Caption';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { Column, Row } from '@Components/Layout';
import { ProgressBar } from '@Components/ProgressBar';
import { Touchable } from '@Components/Touchable';
import { SPACING } from '@Constants/Theme';
import { describeScore } from '@Domain/Challenges/boardText';
import { METRICS } from '@Domain/Challenges/metrics';
import type { Board, BoardEntry } from '@Generated/types.gen';
import { useFormatters } from '@Hooks/useDeviceState';
import { joinDetails } from '@Utils/text';

const MENU_ICON_SIZE = 18;

interface EntryRowProps {
  board: Board;
  entry: BoardEntry;
  isOwn: boolean;
  onOpenMenu(): void;
}

export function EntryRow({ board, entry, isOwn, onOpenMenu }: EntryRowProps): React.ReactNode {
  const { metric, ownerId } = board.challenge;
  const { color } = METRICS[metric];
  const topScore = Math.max(board.entries[0]?.score ?? 0, 1);
  const name = isOwn ? `${entry.displayName} (you)` : entry.displayName;
  const details = joinDetails(
    describeScore(entry, metric, useFormatters()),
    entry.userId === ownerId && 'Owner',
  );
  const label = joinDetails(entry.rank !== null && `Rank ${entry.rank}`, name, details);

  const card = (
    <Card tint={isOwn ? color : undefined} style={styles.card}>
      <Row gap="md">
        {entry.rank !== null && (
          <AppText variant="heading" align="center" style={styles.rank}>
            {entry.rank}
          </AppText>
        )}
        <Column isFlexible gap="sm">
          <Row isWrapping justify="space-between" style={styles.text}>
            <AppText variant="bodyStrong">{name}</AppText>
            <Caption>{details}</Caption>
          </Row>
          {entry.rank !== null && (
            <ProgressBar fraction={(entry.score ?? 0) / topScore} color={color} />
          )}
        </Column>
        <View style={styles.menuIcon}>
          {!isOwn && <Icon name="ellipsis-vertical" size={MENU_ICON_SIZE} color="secondaryText" />}
        </View>
      </Row>
    </Card>
  );

  return isOwn ? (
    <View accessible role="group" aria-label={label}>
      {card}
    </View>
  ) : (
    <Touchable aria-label={label} onPress={onOpenMenu}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  rank: { minWidth: 26, flexShrink: 0 },
  text: { rowGap: 0 },
  menuIcon: { width: MENU_ICON_SIZE },
});
