import { Gradient } from "#components/ui/Gradient";
import { Icon } from "#components/ui/Icon";
import { Spinner } from "#components/ui/Spinner";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";

const VARIANTS = {
  primary: { background: "bg-brand", color: "on-brand" },
  soft: { background: "bg-soft", color: "accent" },
  ghost: { background: "bg-transparent", color: "accent" },
  danger: { background: "bg-error-soft", color: "error" },
  inverse: { background: "bg-on-brand", color: "brand" },
};

export function Button({
  label,
  variant = "primary",
  small,
  icon,
  loading,
  disabled,
  className,
  ...props
}) {
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      className={[
        "flex-row items-center justify-center gap-2 overflow-hidden rounded-button px-4 py-2",
        small ? "min-h-11" : "min-h-13",
        loading && "opacity-80",
        background,
        className,
      ]}
      {...props}
    >
      {variant === "primary" && <Gradient className="absolute inset-0" />}
      {loading && <Spinner aria-hidden color={color} />}
      {icon && !loading && (
        <Icon icon={icon} color={color} size={small ? 17 : 20} />
      )}
      <Text
        className={[
          "shrink text-center font-black",
          small ? "text-caption" : "text-button",
          `text-${color}`,
        ]}
      >
        {label}
      </Text>
    </Touchable>
  );
}
