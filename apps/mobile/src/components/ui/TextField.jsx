import { useEffect, useState } from "react";
import { TextInput, View } from "react-native";
import { Field, FIELD_BOX_CLASSES } from "#components/ui/Field";
import { Text } from "#components/ui/Text";
import { useThemeColors } from "#hooks/useThemeColors";
import { useTw } from "#hooks/useTw";
import { pauseCelebrations } from "#utils/celebrationQueue";

function CharacterCounter({ length, limit }) {
  return (
    <Text
      variant="caption"
      className={["text-label", length > limit && "text-error"]}
    >
      {length.toLocaleString("en-GB")} / {limit.toLocaleString("en-GB")}
    </Text>
  );
}

/** `limit` shows a counter but never truncates, so pasted text is not lost. */
export function TextField({
  label,
  hideLabel,
  value,
  onChange,
  onFocus,
  onBlur,
  error,
  hint,
  limit,
  multiline,
  leading,
  trailing,
  className,
  inputClassName,
  ...inputProps
}) {
  const tw = useTw();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const text = value ?? "";

  useEffect(() => (isFocused ? pauseCelebrations() : undefined), [isFocused]);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      error={error}
      hint={hint}
      className={className}
      counter={
        Boolean(limit && text) && (
          <CharacterCounter length={text.length} limit={limit} />
        )
      }
    >
      <View
        style={tw(
          FIELD_BOX_CLASSES,
          isFocused ? "border-2 border-accent" : "p-px",
          error && "border-error",
        )}
      >
        {leading && <View style={tw("pl-3")}>{leading}</View>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={text}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          multiline={multiline}
          // The input grows instead, so iOS scrolls the screen to keep the caret above the keyboard.
          scrollEnabled={false}
          textAlignVertical={multiline ? "top" : "center"}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          style={[
            tw(
              "min-h-12 min-w-0 flex-1 px-3 py-2 font-semibold text-[16px] text-ink",
              multiline && "min-h-28 py-3",
              inputClassName,
            ),
            // The surrounding box draws the focus ring.
            { outlineStyle: "solid", outlineWidth: 0 },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
