import { createHttpApi } from '@odomark/frontend/src/api/httpApi';
import { svgMap } from '@odomark/frontend/src/components/map';
import type { ComponentType } from 'react';
import { createMemoryBackend } from '../memory';
import { LocationSection } from '../panel/LocationSection';
import { NetworkSection } from '../panel/NetworkSection';
import { RemindersSection } from '../panel/RemindersSection';
import { BrowserDatePicker } from '../standIns/BrowserDatePicker';
import { browserFiles } from '../standIns/files';
import { browserLocation } from '../standIns/location';
import { behindSwitch, switchedNetwork } from '../standIns/network';
import { browserPhotoPicker } from '../standIns/photos';
import { browserReminders } from '../standIns/reminders';
import { browserFilePicker, browserShareSheet } from '../standIns/sharing';
import { popUpSignInBrowser } from '../standIns/signInBrowser';
import { browserKeyValue, browserSecret } from '../standIns/storage';
import { browserSystem } from '../standIns/system';
import { createDevApp } from './createDevApp';
import type { DevBackend } from './devBackend';
import { remote } from './remote';
import { createServerTools } from './serverTools';
import './coveredScreens.css';

function backendAt(serverUrl: string): DevBackend {
  return { api: createHttpApi(serverUrl), tools: createServerTools(serverUrl) };
}

/** With no address, the app runs on the in-memory server. */
export function createBrowserApp(serverUrl: string): ComponentType {
  const { api, tools, Section } = serverUrl ? backendAt(serverUrl) : createMemoryBackend();
  Object.assign(window, { odomark: remote });
  return createDevApp(
    {
      api: behindSwitch(api),
      keyValue: browserKeyValue,
      files: browserFiles,
      secret: browserSecret,
      network: switchedNetwork,
      location: browserLocation,
      map: svgMap,
      photoPicker: browserPhotoPicker,
      filePicker: browserFilePicker,
      shareSheet: browserShareSheet,
      reminders: browserReminders,
      system: browserSystem,
      signInBrowser: popUpSignInBrowser,
      DatePicker: BrowserDatePicker,
    },
    tools,
    <>
      <NetworkSection />
      {Section ? <Section /> : null}
      <LocationSection />
      <RemindersSection />
    </>,
  );
}
