import Svg, { G, Path, Rect } from "react-native-svg";
import type { ColorName } from "../../theme/colors";
import { usePalette } from "../../theme/PaletteScope";
import { MARK } from "./shapes";

interface Flagpole {
  x: number;
  top: number;
  /** Without one, the flag is a dashed outline: still to come. */
  color?: ColorName;
  lowered?: number;
  lean?: number;
}

const SCENES = {
  plan: [
    { x: 46, top: 56, color: "underway", lean: -20 },
    { x: 100, top: 26, color: "gold", lean: -6 },
    { x: 152, top: 58, lean: 12 },
  ],
  semesters: [
    { x: 0, top: 92, color: "underway" },
    { x: 88, top: 60, color: "gold" },
    { x: 176, top: 28 },
  ],
  trouble: [{ x: 100, top: 26, color: "gold", lowered: 48, lean: -8 }],
} satisfies Record<string, Flagpole[]>;

export type Scene = keyof typeof SCENES;

const [WIDTH, HEIGHT] = [260, 160];

export function Drawing({ scene }: { scene: Scene }) {
  const palette = usePalette();
  const poles: Flagpole[] = SCENES[scene];
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      {poles.map(({ x, top, color, lowered = 0, lean = 0 }) => (
        <G key={x} transform={`rotate(${lean} ${x} ${HEIGHT}) translate(${x} ${top}) scale(0.8)`}>
          <Rect {...MARK.pole} y={0} width={9} height={2 * HEIGHT} fill={palette.white} />
          <Path
            d={MARK.flag}
            transform={`translate(-1 ${lowered - 6})`}
            fill={color ? palette[color] : "none"}
            stroke={palette[color ?? "mist"]}
            strokeWidth={color ? MARK.flagStroke : 3}
            strokeDasharray={color ? undefined : "7 8"}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </G>
      ))}
    </Svg>
  );
}
