import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@Constants/Theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MIN_TITLE_WIDTH = 110;

interface HeaderProps {
  title: string;
  hasBackButton: boolean;
  actions?: React.ReactNode;
}

export function Header({ title, hasBackButton, actions }: HeaderProps): React.ReactNode {
  const navigation = useNavigation();
  // With large system text, the actions wrap to a second row before a word of the title breaks.
  const minWidth = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.header}>
      {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        style={[styles.title, { minWidth }, !hasBackButton && styles.titleAtEdge]}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: 56,
    padding: SPACING.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  title: { flex: 1 },
  titleAtEdge: { marginLeft: SPACING.md },
});
