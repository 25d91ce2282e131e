import { createApp } from '@odomark/frontend/app/createApp';
import type { Services } from '@odomark/frontend/src/device/services';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { BillingSection } from '../panel/BillingSection';
import { DevPanel } from '../panel/DevPanel';
import { Notice, NoticeSection } from '../panel/Notice';
import { SignInSection } from '../panel/SignInSection';
import { createStandInBilling } from '../standIns/billing';
import type { DevTools } from './devBackend';

/** The app with the billing stand-in, under the dev panel. */
export function createDevApp(
  services: Omit<Services, 'billing'>,
  tools: DevTools,
  sections?: ReactNode,
): ComponentType {
  const App = createApp({ ...services, billing: createStandInBilling(tools) });
  return function DevApp(): ReactElement {
    return (
      <>
        <App />
        <DevPanel>
          <SignInSection tools={tools} />
          <NoticeSection />
          {sections}
          <BillingSection tools={tools} />
        </DevPanel>
        <Notice />
      </>
    );
  };
}
