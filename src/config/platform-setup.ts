import { preventAutoHideAsync } from 'expo-splash-screen';

// Phones get their direction from the native config; the splash stays until the saved data is read.
void preventAutoHideAsync();
