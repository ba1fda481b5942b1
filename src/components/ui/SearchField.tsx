import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A search input whose `label` is also its default placeholder. */
export function SearchField(props: Props) {
  return (
    <TextField
      hideLabel
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label="Clear text"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
