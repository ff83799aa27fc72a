import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { App } from './App';

// In a browser the sign-in popup lands here, hands its code to the opener, and is closed.
if (maybeCompleteAuthSession().type !== 'success') {
  preventAutoHideAsync();
  registerRootComponent(App);
}
