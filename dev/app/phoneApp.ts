import { createPhoneServices } from '@odomark/frontend/src/device/expo/phoneServices';
import type { ComponentType } from 'react';
import { createDevApp } from './createDevApp';
import { createServerTools } from './serverTools';

export function createPhoneApp(serverUrl: string): ComponentType {
  return createDevApp(createPhoneServices(serverUrl), createServerTools(serverUrl));
}
