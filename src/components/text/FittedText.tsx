import { TYPE } from "../../theme/tokens";
import { useTextScale } from "../../theme/useTextScale";
import { AppText, type AppTextProps } from "./AppText";

interface Props extends AppTextProps {
  /** The most that it may be scaled. Under 1, it shrinks. */
  most: number;
}

/** iOS sets a line too high if it is under its font's 1.2 em. Margins take this extra back. */
const HERO_OVERHANG = 9;

/** Text inside a shape of fixed size: it follows the student's text size only as far as fits. */
export function FittedText({ most, variant = "body", style, ...rest }: Props) {
  const scale = Math.min(useTextScale(), most);
  const { size, line, tracking } = TYPE[variant];
  const fitted = {
    fontSize: size * scale,
    lineHeight: line * scale,
    letterSpacing: tracking * scale,
    ...(variant === "hero" && {
      lineHeight: (line + 2 * HERO_OVERHANG) * scale,
      marginVertical: -HERO_OVERHANG * scale,
    }),
  };
  return <AppText variant={variant} allowFontScaling={false} style={[fitted, style]} {...rest} />;
}
