import '../src/infrastructure/polyfills';
import { AppRegistry } from 'react-native';
import { CommunityApp } from '../src/presentation/CommunityApp';

AppRegistry.registerComponent('SmartCommunity', () => CommunityApp);
AppRegistry.runApplication('SmartCommunity', { rootTag: document.getElementById('root') });

// A phone has every screen on board. The browser fetches the rest once it has settled, to have them offline.
async function fetchScreens() {
  for (const file of await (await fetch('/screens.json')).json()) {
    const link = { rel: 'prefetch', href: `/${file}`, crossOrigin: '' };
    document.head.append(Object.assign(document.createElement('link'), link));
  }
}
// Without them, a screen is fetched when it is opened.
setTimeout(() => fetchScreens().catch(() => {}), 3000);
