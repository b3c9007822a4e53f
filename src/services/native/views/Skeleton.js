import { Children, cloneElement, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

const SHIMMER_DURATION_MS = 1200;

// The library positions its shimmer with this alias, which React Native no longer defines.
StyleSheet.absoluteFillObject = StyleSheet.absoluteFill;

/** The library reads sizes from `style` as an object, and resets them when it is an array. */
function flattenStyles(children) {
  return Children.map(children, (child) => {
    if (!child) return null;
    const props = child.type === Fragment ? {} : { style: StyleSheet.flatten(child.props.style) };
    return cloneElement(child, props, flattenStyles(child.props.children));
  });
}

export function Skeleton({ backgroundColor, highlightColor, isAnimated, children }) {
  return (
    <SkeletonPlaceholder
      backgroundColor={backgroundColor}
      highlightColor={highlightColor}
      speed={isAnimated ? SHIMMER_DURATION_MS : 0}
    >
      {flattenStyles(children)}
    </SkeletonPlaceholder>
  );
}
