import { useFormatters } from '@Hooks/useDeviceState';
import type { IsoDate } from '@Utils/dates';
import { formatCount } from '@Utils/text';

import { ListRow } from './ListRow';

/** Shows the dates of a calendar selection in an editor. */
export function DateListRow({ dates }: { dates: readonly IsoDate[] }): React.ReactNode {
  const { formatDate } = useFormatters();
  const dateList = dates.map((date) => formatDate(date, 'dayMonth')).join(', ');
  return (
    <ListRow
      icon="calendar-outline"
      title={formatCount(dates.length, 'date')}
      subtitle={dateList}
    />
  );
}
