import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@Constants/Theme';
import type { IconName } from '@Types/icons';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface ItemCardProps extends PropsWithChildren {
  color: string;
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Shown along the bottom, usually a time. */
  footerText?: string;
  /** Icon buttons or text buttons along the bottom. */
  actions?: React.ReactNode;
  onPress?(): void;
}

/** A card tinted with the item's color, with an icon tile. Children follow the subtitle. */
export function ItemCard({
  color,
  icon,
  title,
  subtitle,
  footerText,
  actions,
  onPress,
  children,
}: ItemCardProps): React.ReactNode {
  const hasFooter = Boolean(footerText ?? actions);
  const body = (
    <Row gap="md" style={[styles.body, hasFooter && styles.bodyAboveFooter]}>
      <IconTile icon={icon} color={color} />
      <Column isFlexible>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
        {children}
      </Column>
    </Row>
  );

  return (
    <Card tint={color} style={styles.card}>
      {onPress ? <Touchable onPress={onPress}>{body}</Touchable> : body}
      {hasFooter && (
        <Row gap="xs" style={styles.footer}>
          <AppText variant="captionStrong" style={styles.footerText}>
            {footerText}
          </AppText>
          {actions}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { padding: SPACING.md },
  bodyAboveFooter: { paddingBottom: 0 },
  footer: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  footerText: { flex: 1 },
});
