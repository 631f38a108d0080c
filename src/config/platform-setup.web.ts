import { I18nManager } from 'react-native';
import { config } from 'zod';

// react-native-web's I18nManager is a stub, and libraries read isRTL as they load.
Object.assign(I18nManager, { isRTL: true, getConstants: () => ({ isRTL: true }) });

// The page's security policy forbids the generated code that zod would try.
config({ jitless: true });

// Browsers offer workers only on secure origins. Without one the app runs, but needs the network to start.
if (!__DEV__) void navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
