import { G, Path, Svg } from 'react-native-svg';

import { MUG_SHAPE } from '../theme/mugShape.js';

function Mug({ color, transform }) {
  return (
    <G transform={transform}>
      <Path d={MUG_SHAPE.bodyPath} fill={color} />
      <Path
        d={MUG_SHAPE.handleAndSteamPath}
        fill="none"
        stroke={color}
        strokeWidth={MUG_SHAPE.strokeWidth}
        strokeLinecap="round"
      />
    </G>
  );
}

/** The Twomugs mark in the partners' colors from `colors`. */
export default function MugsMark({ size, colors }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={MUG_SHAPE.viewBox}>
      <Mug color={colors.firstMember} />
      <Mug color={colors.secondMember} transform={MUG_SHAPE.mirrorTransform} />
    </Svg>
  );
}
