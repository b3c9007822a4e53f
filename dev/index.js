import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRootComponent } from './browser/createRootComponent';

registerRootComponent(createRootComponent());
