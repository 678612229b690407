import type { PickerProps, PickerService } from '@Services/Pickers/PickerService';

function BrowserPicker({ mode, label, value, themeName, onChange }: PickerProps): React.ReactNode {
  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ colorScheme: themeName, fontSize: 20, padding: 12 }}
    />
  );
}

export const browserPickerService: PickerService = {
  presentation: 'inline',
  Picker: BrowserPicker,
};
