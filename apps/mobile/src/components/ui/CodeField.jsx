import { TextField } from "#components/ui/TextField";

export function CodeField(props) {
  return (
    <TextField
      autoCorrect={false}
      spellCheck={false}
      maxFontSizeMultiplier={1.3}
      inputClassName="min-h-16 text-center font-black text-[28px] tracking-[6px]"
      {...props}
    />
  );
}
