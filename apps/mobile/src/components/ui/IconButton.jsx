import { Icon } from "#components/ui/Icon";
import { Touchable } from "#components/ui/Touchable";

const VARIANTS = {
  card: { background: "border border-line bg-card", color: "ink" },
  plain: { background: "bg-transparent", color: "muted" },
  soft: { background: "bg-soft", color: "accent" },
  overlay: { background: "rounded-full bg-scrim", color: "white" },
};

export function IconButton({
  icon,
  label,
  variant = "card",
  color,
  fill,
  className,
  ...props
}) {
  const appearance = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={[
        "h-11 w-11 items-center justify-center rounded-button",
        appearance.background,
        className,
      ]}
      {...props}
    >
      <Icon icon={icon} color={color ?? appearance.color} fill={fill} />
    </Touchable>
  );
}
