import { StyleSheet } from 'react-native';

import { AppText } from '@Components/AppText';
import { Row } from '@Components/Layout';
import { Section } from '@Components/Section';
import { SPACING } from '@Constants/Theme';

export function ExerciseCues({ cues }: { cues: readonly string[] }): React.ReactNode {
  if (cues.length === 0) return null;

  return (
    <Section title="How to do it">
      {cues.map((cue, index) => (
        <Row key={index} accessible align="flex-start">
          <AppText variant="bodyStrong" color="accentText" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText>{cue}</AppText>
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ number: { flexShrink: 0, minWidth: SPACING.lg } });
