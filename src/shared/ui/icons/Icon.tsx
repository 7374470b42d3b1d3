import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDirection } from '@/shared/appearance';
import { useColors, type Colors } from '@/shared/theme';
import { ICON_PATHS, ILLUSTRATION_PATHS } from './paths.gen';

export type IconName = keyof typeof ICON_PATHS;
export type IllustrationName = keyof typeof ILLUSTRATION_PATHS;

const DIRECTIONAL_ICON = /-(left|right)$|^(external-link|forward|reply|send|logout|megaphone|message-text)$/;

type ShapeProps = {
  paths: string[];
  gridSize: number;
  size: number;
  color: keyof Colors;
  isMirrored?: boolean;
};

export function Shape({ paths, gridSize, size, color, isMirrored }: ShapeProps): ReactElement {
  const fill = useColors()[color];
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Svg width={size} height={size} viewBox={`0 0 ${gridSize} ${gridSize}`}>
        {paths.map(path => (
          <Path key={path} d={path} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}

type IconProps = { name: IconName; size?: number; color?: keyof Colors };

export function Icon({ name, size = 22, color = 'foreground' }: IconProps): ReactElement {
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON.test(name);
  return <Shape paths={ICON_PATHS[name]} gridSize={24} size={size} color={color} isMirrored={isMirrored} />;
}

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  return <Shape paths={ILLUSTRATION_PATHS[name]} gridSize={32} size={96} color="foreground" />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
