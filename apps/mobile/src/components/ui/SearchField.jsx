import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { Icon } from "#components/ui/Icon";
import { IconButton } from "#components/ui/IconButton";
import { TextField } from "#components/ui/TextField";

export function SearchField({ label, value, onChange, ...props }) {
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="muted" />}
      trailing={
        Boolean(value) && (
          <IconButton
            icon={X}
            variant="plain"
            label="Clear search"
            onPress={() => onChange("")}
          />
        )
      }
      {...props}
    />
  );
}
