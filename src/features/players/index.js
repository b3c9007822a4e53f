import { ResultRefresher } from './components/ResultRefresher';

export const playersFeature = { routes: [], BackgroundTask: ResultRefresher };
