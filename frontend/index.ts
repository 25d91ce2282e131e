import { registerRootComponent } from 'expo';
import { createApp } from './app/createApp';
import { createPhoneServices } from './src/device/expo/phoneServices';

// This also defines the GPS task, so that a launch in the background, which mounts nothing, receives fixes.
registerRootComponent(createApp({ ...createPhoneServices(process.env.EXPO_PUBLIC_API_URL), billing: null }));
