import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CRESCENT_PATH, FLAME_PATH } from '@/src/theme/brandMark';
import { useColors } from '@/src/theme/colorContext';

export function BrandMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={CRESCENT_PATH} fill={colors.ink} />
        <Path d={FLAME_PATH} fill={colors.ember} />
      </Svg>
    </View>
  );
}
