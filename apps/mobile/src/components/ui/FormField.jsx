import { useContext, useImperativeHandle, useRef } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { ScrollPaneContext } from "#components/ui/ScrollPane";
import { TextField } from "#components/ui/TextField";
import { useTw } from "#hooks/useTw";

const SCROLL_MARGIN = 24;

function scrollToView(scrollView, view) {
  view.measureLayout(scrollView.getInnerViewRef(), (left, top) =>
    scrollView.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
  );
}

/** Binds the field component `as` to the react-hook-form value `name`. */
export function FormField({ control, name, as: Input = TextField, ...props }) {
  const tw = useTw();
  const { field, fieldState } = useController({ control, name });
  const scrollView = useContext(ScrollPaneContext);
  const container = useRef(null);
  const textInput = useRef(null);

  // The form focuses its first invalid field. One with no text input is scrolled to instead.
  useImperativeHandle(
    field.ref,
    () => ({
      focus() {
        if (textInput.current) textInput.current.focus();
        else if (scrollView && container.current)
          scrollToView(scrollView.current, container.current);
      },
    }),
    [scrollView],
  );

  return (
    <View ref={container} collapsable={false} style={tw("gap-3")}>
      <Input
        ref={textInput}
        value={field.value}
        onChange={field.onChange}
        onBlur={field.onBlur}
        error={fieldState.error?.message}
        {...props}
      />
    </View>
  );
}
