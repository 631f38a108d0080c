import './config/platform-setup';
import 'expo-router/entry';

import { loadCatalogue } from './store/catalogue';

// The file is on its way while the screens' code loads.
void loadCatalogue();
