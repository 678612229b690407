import { AppText } from '@Components/AppText';
import { Caption } from '@Components/Caption';
import { Column } from '@Components/Layout';
import { RADIUS, SPACING } from '@Constants/Theme';
import type { CardRow } from '@Domain/Assistant/chat';
import { createThemedStyles } from '@Hooks/useTheme';

export function CardRows({ rows }: { rows: readonly CardRow[] }): React.ReactNode {
  const styles = useStyles();
  if (rows.length === 0) return null;

  return (
    <Column gap="md" style={styles.rows}>
      {rows.map(({ label, previousValue, value, detail }, index) => (
        <Column key={index} accessible>
          <Caption>{label}</Caption>
          {previousValue !== undefined && (
            <AppText color="secondaryText">{`Before: ${previousValue}`}</AppText>
          )}
          <AppText variant="bodyStrong">
            {previousValue === undefined ? value : `After: ${value}`}
          </AppText>
          {Boolean(detail) && <Caption>{detail}</Caption>}
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rows: { padding: SPACING.md, borderRadius: RADIUS.medium, backgroundColor: colors.background },
}));
