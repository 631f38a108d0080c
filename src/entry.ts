import './config/platform-setup';
import 'expo-router/entry';
