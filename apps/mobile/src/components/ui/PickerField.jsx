import { useState } from "react";
import { Dialog } from "#components/ui/Dialog";
import { Field } from "#components/ui/Field";
import { FieldButton } from "#components/ui/FieldButton";

/** A field that opens `children(selectValue)` in a dialog, which closes on a selection. */
export function PickerField({
  text,
  placeholder,
  icon,
  onChange,
  onClear,
  dialogClassName,
  children,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldProps;

  function selectValue(value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <Field {...fieldProps}>
      <FieldButton
        label={label}
        text={text}
        placeholder={placeholder}
        icon={icon}
        invalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
        onClear={onClear}
      />
      <Dialog
        visible={isOpen}
        title={label}
        className={dialogClassName}
        onClose={() => setIsOpen(false)}
      >
        {children(selectValue)}
      </Dialog>
    </Field>
  );
}
