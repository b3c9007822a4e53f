import { HomeScreen } from './screens/HomeScreen';

export const feedFeature = { routes: [{ name: 'Home', component: HomeScreen, path: '' }] };
