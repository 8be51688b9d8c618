import './src/infrastructure/polyfills';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { CommunityApp } from './src/presentation/CommunityApp';

AppRegistry.registerComponent(name, () => CommunityApp);
