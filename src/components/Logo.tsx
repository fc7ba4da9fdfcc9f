import Svg, {Path} from 'react-native-svg';
import {LOGO} from '../assets/logo';
import {useLook} from '../context/lookContext';

/** For use on the primary fill. */
export function Logo({size}: {size: number}) {
  const {colors} = useLook();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <Path d={LOGO.awning} fill={colors.onFill} />
      <Path d={LOGO.stripes} fill={colors.awning} />
      <Path
        d={LOGO.smile}
        fill="none"
        stroke={colors.onFill}
        strokeWidth={LOGO.smileWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
