/** Exports the phone bundles and checks their contents and the native configuration. It needs no native SDK. */
import { checkBundles } from '../build-checks/bundles';
import { checkNativeConfiguration } from '../build-checks/native-configuration';

checkNativeConfiguration();
checkBundles();
console.log('check-build passed');
