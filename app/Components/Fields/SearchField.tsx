import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): React.ReactNode {
  return (
    <TextField
      isLabelHidden
      placeholder={props.label}
      icon="search"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        Boolean(props.value) && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondaryText"
            onPress={() => props.onChangeText?.('')}
          />
        )
      }
      {...props}
    />
  );
}
