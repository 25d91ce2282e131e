import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSession } from '../../src/store/session';
import { SignInScreen } from '../auth/SignInScreen';
import { stackScreens } from './areaScreens';
import type { StackParams } from './params';
import { screenLayout } from './ScreenLayout';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

/** No screen is presented as a native modal, which on iOS would cover the app's own sheets. */
export function RootStack(): ReactElement {
  const signedIn = useSession(({ status }) => status === 'signedIn');
  return (
    <Stack.Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false }}>
      {signedIn ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          {stackScreens.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
