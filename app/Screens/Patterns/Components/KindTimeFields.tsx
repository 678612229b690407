import { ChoiceField } from '@Components/Fields/ChoiceField';
import { DateTimeField } from '@Components/Fields/DateTimeField';
import { FieldRow } from '@Components/Fields/FieldRow';
import { TextField } from '@Components/Fields/TextField';
import { Section } from '@Components/Section';
import { type KindTimes, listUsedKinds } from '@Domain/Schedule/patternDraft';
import { SHIFT_KINDS } from '@Domain/Schedule/shift';
import { KIND_CHOICES } from '@Screens/Shifts/Components/ShiftTimeFields';
import { isOvernight } from '@Utils/intervals';

import type { PatternFieldsProps } from '../hooks/usePatternDraft';

/** The times of each kind of shift in the cycle. A cycle with one kind can change it in one tap. */
export function KindTimeFields({
  draft,
  errors,
  updateDraft,
}: PatternFieldsProps): React.ReactNode {
  const usedKinds = listUsedKinds(draft);

  return usedKinds.map((kind) => {
    const { label } = SHIFT_KINDS[kind];
    const times = draft.times[kind];
    const updateTimes = (update: Partial<KindTimes>): void =>
      updateDraft({ times: { ...draft.times, [kind]: { ...times, ...update } } });

    return (
      <Section key={kind} title={`${label} shifts`}>
        {usedKinds.length === 1 && (
          <ChoiceField
            isLabelHidden
            label="Kind of every shift"
            choices={KIND_CHOICES}
            value={kind}
            onChange={(nextKind) =>
              updateDraft({ kinds: draft.kinds.map((slot) => slot && nextKind) })
            }
          />
        )}
        <FieldRow>
          <DateTimeField
            mode="time"
            label={`${label} start`}
            value={times.start}
            onChange={(start) => updateTimes({ start })}
          />
          <DateTimeField
            mode="time"
            label={`${label} end`}
            hint={isOvernight(times) ? 'Ends next day' : undefined}
            value={times.end}
            onChange={(end) => updateTimes({ end })}
          />
        </FieldRow>
        <TextField
          label={`${label} unpaid break`}
          suffix="min"
          inputMode="numeric"
          selectTextOnFocus
          value={times.breakMin}
          error={errors[kind]}
          onChangeText={(breakMin) => updateTimes({ breakMin })}
        />
      </Section>
    );
  });
}
