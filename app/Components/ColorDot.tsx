import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@Constants/Theme';

export function ColorDot({ color }: { color: string }): React.ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ dot: { width: 14, height: 14, borderRadius: RADIUS.round } });
