import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenShownContext } from '../../src/components/ui';
import { CrashBoundary } from './CrashBoundary';

interface ScreenLayoutProps {
  children: ReactElement;
}

function ScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenShownContext value={useIsFocused()}>
      <CrashBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
        {children}
      </CrashBoundary>
    </ScreenShownContext>
  );
}

/** What the navigators put around every screen. */
export function screenLayout({ children }: ScreenLayoutProps): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}
