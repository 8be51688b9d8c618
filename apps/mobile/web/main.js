import '../src/infrastructure/polyfills';
import { AppRegistry } from 'react-native';
import { CommunityApp } from '../src/presentation/CommunityApp';

AppRegistry.registerComponent('SmartCommunity', () => CommunityApp);
AppRegistry.runApplication('SmartCommunity', { rootTag: document.getElementById('root') });
