import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@Constants/Theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  hasBackButton: boolean;
  actions?: React.ReactNode;
}

export function Header({ title, hasBackButton, actions }: HeaderProps): React.ReactNode {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        style={[styles.title, !hasBackButton && styles.titleAtEdge]}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    padding: SPACING.xs,
  },
  title: { flex: 1 },
  titleAtEdge: { marginLeft: SPACING.md },
});
