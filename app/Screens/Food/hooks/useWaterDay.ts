import { orderBy } from 'es-toolkit';

import { useServices } from '@Contexts/ServicesContext';
import { fromMilliliters, type WaterLog } from '@Domain/Food/water';
import type { EditorScreen } from '@Hooks/useEditorScreen';
import { useFoodFormatters } from '@Hooks/useFoodFormatters';
import { usePreferences } from '@Hooks/usePreferences';
import { useRecords } from '@Hooks/useRecords';
import { waterLogCollection } from '@Services/Storage/collections/foodCollections';
import { buildSaves } from '@Stores/recordChanges';
import type { IsoDate } from '@Utils/dates';

interface WaterDay {
  /** Latest first. */
  entries: WaterLog[];
  formatMilliliters(ml: number): string;
  addWater(ml: number): void;
}

export function useWaterDay(
  date: IsoDate,
  commitChanges: EditorScreen['commitAndClose'],
): WaterDay {
  const { clock, generateId } = useServices();
  const { volumeUnit } = usePreferences();
  const { formatVolume } = useFoodFormatters();
  const formatMilliliters = (ml: number): string => formatVolume(fromMilliliters(ml, volumeUnit));

  return {
    entries: orderBy(useRecords(waterLogCollection).listOnDate(date), ['createdAt'], ['desc']),
    formatMilliliters,
    addWater(ml) {
      const entry = { id: generateId(), date, ml, createdAt: clock.getTime() };
      const message = `${formatMilliliters(ml)} of water added`;
      commitChanges(buildSaves(waterLogCollection, [entry]), message);
    },
  };
}
