import { TurboModuleRegistry } from 'react-native';
import type * as Connectivity from 'react-native-watch-connectivity';
import type { WatchLink } from './watch';

export function watchLink(): WatchLink | null {
  // The library throws on import where its native half is missing, as it is in Expo Go.
  if (!TurboModuleRegistry.get('WatchConnectivity')) return null;
  const {
    updateApplicationContext,
    watchEvents,
  }: typeof Connectivity = require('react-native-watch-connectivity');
  return {
    // Through JSON, to drop the undefined values that a property list cannot hold.
    send: (message) => updateApplicationContext(JSON.parse(JSON.stringify(message))),
    listen(onMessage, onWake) {
      const stops = [
        watchEvents.addListener('message', (payload) => onMessage(payload)),
        watchEvents.addListener('user-info', (payloads) =>
          payloads.forEach((one) => onMessage(one)),
        ),
        // A context that was set before the session was up, or the watch app installed, is lost.
        watchEvents.addListener('reachability', onWake),
        watchEvents.addListener('installed', onWake),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
