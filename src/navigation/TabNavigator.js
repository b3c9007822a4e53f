import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { features } from '../features';
import { tabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const backgroundTasks = features.map((feature) => feature.BackgroundTask).filter(Boolean);

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
        {tabRoutes.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
      {backgroundTasks.map((BackgroundTask, index) => (
        <BackgroundTask key={index} />
      ))}
    </>
  );
}
