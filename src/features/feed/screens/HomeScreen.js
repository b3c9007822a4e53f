import { Screen } from '../../../components';
import { EmptyFeed } from '../components/EmptyFeed';
import { HomeHeader } from '../components/HomeHeader';

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />} hasTabBar isScrollable>
      <EmptyFeed />
    </Screen>
  );
}
