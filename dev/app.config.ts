import type { ExpoConfig } from 'expo/config';
import { require as importTypeScript } from 'tsx/cjs/api';

// Expo compiles this file but not the files that it imports.
const app: ExpoConfig = importTypeScript('@odomark/frontend/app.config.ts', import.meta.url).default;

const config: ExpoConfig = {
  ...app,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../frontend/assets/favicon.png' },
};

export default config;
