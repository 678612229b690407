import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@Constants/Theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface PeriodSwitcherProps {
  title: string;
  /** Completes the arrows' labels, as in "Next month". */
  unitName: string;
  onStep(step: 1 | -1): void;
  onTitlePress?(): void;
  /** Shows a Today button. Omit it while today is on screen. */
  onTodayPress?(): void;
}

export function PeriodSwitcher({
  title,
  unitName,
  onStep,
  onTitlePress,
  onTodayPress,
}: PeriodSwitcherProps): React.ReactNode {
  const titleText = <AppText variant="heading">{title}</AppText>;

  return (
    <Row style={styles.switcher}>
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} style={styles.title}>
          {titleText}
          <Icon name="chevron-down" size={16} color="secondaryText" />
        </Touchable>
      ) : (
        <Row style={styles.title}>{titleText}</Row>
      )}
      {onTodayPress && <Button variant="text" label="Today" onPress={onTodayPress} />}
      <IconButton icon="chevron-back" label={`Previous ${unitName}`} onPress={() => onStep(-1)} />
      <IconButton icon="chevron-forward" label={`Next ${unitName}`} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  switcher: { gap: 0, marginRight: -SPACING.md },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
