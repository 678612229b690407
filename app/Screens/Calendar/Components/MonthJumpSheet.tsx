import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@Components/Chip';
import { Row } from '@Components/Layout';
import { PeriodSwitcher } from '@Components/PeriodSwitcher';
import { Sheet } from '@Components/Sheet';
import { useFormatters } from '@Hooks/useDeviceState';
import {
  addMonths,
  getMonthRange,
  getYearRange,
  type IsoDate,
  listMonthStarts,
} from '@Utils/dates';

interface MonthJumpSheetProps {
  date: IsoDate;
  onSelect(monthStart: IsoDate): void;
  onClose(): void;
}

export function MonthJumpSheet({ date, onSelect, onClose }: MonthJumpSheetProps): React.ReactNode {
  const { formatDate } = useFormatters();
  const [yearDate, setYearDate] = useState(date);

  return (
    <Sheet title="Go to month" onClose={onClose}>
      <PeriodSwitcher
        title={formatDate(yearDate, 'year')}
        unitName="year"
        onStep={(step) => setYearDate(addMonths(yearDate, step * 12))}
      />
      <Row isWrapping>
        {listMonthStarts(getYearRange(yearDate)).map((monthStart) => (
          <View key={monthStart} style={styles.month}>
            <Chip
              label={formatDate(monthStart, 'month')}
              isSelected={monthStart === getMonthRange(date).startDate}
              onPress={() => {
                onClose();
                onSelect(monthStart);
              }}
            />
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ month: { flexBasis: '30%', flexGrow: 1 } });
