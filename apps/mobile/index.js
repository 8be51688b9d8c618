import './src/infrastructure/polyfills';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { registerListeningService } from './src/infrastructure/ringer';
import { CommunityApp } from './src/presentation/CommunityApp';

registerListeningService();
AppRegistry.registerComponent(name, () => CommunityApp);
