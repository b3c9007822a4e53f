import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from './Skeleton';

jest.mock('@react-native-masked-view/masked-view', () => 'MaskedView');
jest.mock('react-native-linear-gradient', () => 'LinearGradient');

const styles = StyleSheet.create({ bar: { height: 12 }, short: { width: 80 } });
const findHosts = (type) => screen.root.findAll((node) => node.type === type);

function renderSkeleton({ isAnimated }) {
  render(
    <Skeleton backgroundColor="#111111" highlightColor="#222222" isAnimated={isAnimated}>
      <View>
        <View style={[styles.bar, styles.short]} />
      </View>
    </Skeleton>,
  );
}

const reportLayout = () =>
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300, height: 12 } } });

test('keeps the size of a placeholder whose style is an array', () => {
  renderSkeleton({ isAnimated: false });
  expect(findHosts('View').at(-1)).toHaveStyle({ width: 80, height: 12 });
});

test('stretches the shimmer over the placeholders', () => {
  renderSkeleton({ isAnimated: true });
  reportLayout();
  expect(findHosts('LinearGradient')[0]).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
});

test('draws no shimmer when isAnimated is false', () => {
  renderSkeleton({ isAnimated: false });
  reportLayout();
  expect(findHosts('LinearGradient')).toHaveLength(0);
});
