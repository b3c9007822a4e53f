import { createElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme';

// These are functions and not components: the skeleton view traverses plain View elements only.
const renderView = (style, children = []) => createElement(View, { style }, ...children);
const renderLine = (width, height = 12) => renderView({ width, height, borderRadius: radii.xs });
const renderCircle = (size) => renderView({ width: size, height: size, borderRadius: size / 2 });
const renderBlock = (height) => renderView({ width: '100%', height, borderRadius: radii.lg });
const renderColumn = (children, style) => renderView({ gap: spacing.md, ...style }, children);
const renderRow = (children, alignItems = 'center') =>
  renderView({ flexDirection: 'row', alignItems, gap: spacing.md }, children);

function renderListRow() {
  return renderRow([
    renderCircle(48),
    renderColumn([renderLine('62%', 14), renderLine('38%')], { flex: 1, gap: spacing.sm }),
  ]);
}

function renderPodiumStep(height) {
  return renderColumn([renderCircle(52), renderBlock(height)], { flex: 1, alignItems: 'center' });
}

const VARIANTS = {
  rows: { defaultCount: 7, renderItem: renderListRow },
  cards: { defaultCount: 4, renderItem: () => renderBlock(112) },
  post: {
    defaultCount: 2,
    renderItem: () => renderColumn([renderListRow(), renderBlock(200), renderLine('80%')]),
  },
  detail: {
    defaultCount: 3,
    renderItem: renderListRow,
    renderHeader: () =>
      renderColumn([renderLine('70%', 26), renderLine('45%'), renderBlock(124), renderBlock(88)]),
  },
  profile: {
    defaultCount: 2,
    renderItem: () => renderBlock(112),
    renderHeader: () =>
      renderColumn([renderCircle(96), renderLine('50%', 22), renderLine('32%'), renderBlock(68)], {
        alignItems: 'center',
      }),
  },
  podium: {
    defaultCount: 4,
    renderItem: renderListRow,
    renderHeader: () => renderRow([64, 88, 52].map(renderPodiumStep), 'flex-end'),
  },
};

export function renderSkeletonShapes(variant, count) {
  const { defaultCount, renderItem, renderHeader } = VARIANTS[variant];
  const items = Array.from({ length: count ?? defaultCount }, renderItem);
  return renderColumn(renderHeader ? [renderHeader(), ...items] : items);
}
