import { Children, cloneElement } from 'react';

function fillLeaves(children, backgroundColor) {
  return Children.toArray(children).map((child) =>
    child.props.children
      ? cloneElement(child, {}, fillLeaves(child.props.children, backgroundColor))
      : cloneElement(child, { style: [child.props.style, { backgroundColor }] }),
  );
}

export function Skeleton({ backgroundColor, isAnimated, children }) {
  return (
    <div className={isAnimated ? 'skeleton skeleton-pulse' : 'skeleton'}>
      {fillLeaves(children, backgroundColor)}
    </div>
  );
}
