import { IconButton } from '@Components/IconButton';
import { ListRow } from '@Components/ListRow';
import { Section } from '@Components/Section';
import { listRateChanges } from '@Domain/Pay/rateHistory';
import type { RateChange, Workplace } from '@Domain/Schedule/workplace';
import { useCommitChanges } from '@Hooks/useCommitChanges';
import { useFormatters } from '@Hooks/useDeviceState';
import { workplaceCollection } from '@Services/Storage/collections/scheduleCollections';
import { buildSaves } from '@Stores/recordChanges';

import { useDescribePayTerms } from '../hooks/useDescribePayTerms';

export function RateHistory({ workplace }: { workplace: Workplace }): React.ReactNode {
  const commitChanges = useCommitChanges();
  const describePayTerms = useDescribePayTerms();
  const { formatDate } = useFormatters();
  if (workplace.rateChanges.length === 0) return null;

  const deleteChange = (change: RateChange): void => {
    const rateChanges = workplace.rateChanges.filter((item) => item !== change);
    commitChanges(
      buildSaves(workplaceCollection, [{ ...workplace, rateChanges }]),
      'Pay change deleted',
    );
  };

  return (
    <Section title="Pay history">
      <ListRow
        title="At first"
        subtitle={describePayTerms(workplace, {
          rate: workplace.defaultRate,
          premiums: workplace.premiums,
        })}
      />
      {listRateChanges(workplace).map((change) => {
        const dateText = formatDate(change.effectiveDate, 'withYear');
        return (
          <ListRow
            key={change.effectiveDate}
            title={`From ${dateText}`}
            subtitle={describePayTerms(workplace, change)}
            trailing={
              <IconButton
                icon="trash-outline"
                label={`Delete pay change of ${dateText}`}
                onPress={() => deleteChange(change)}
              />
            }
          />
        );
      })}
    </Section>
  );
}
