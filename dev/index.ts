import { Platform } from 'react-native';

// Each start module has side effects and loads libraries that only its platform has.
if (Platform.OS === 'web') require('./start-browser');
else require('./start-device');
