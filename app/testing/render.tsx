import { defaultPreferences, type Preferences } from "@companion/core/account";
import {
  NavigationContainer,
  createNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import {
  QueryClient,
  QueryClientProvider,
  type QueryKey,
} from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import { KitProvider } from "components/kit/KitProvider";
import { isValidElement, type ComponentType, type ReactElement } from "react";
import { setPreferences } from "utils/preferences";

jest.mock("utils/applyDirection");

interface Options {
  preferences?: Partial<Preferences>;
  queries?: [QueryKey, unknown][];
  params?: object;
  /** The app's own client, for code that writes to it directly. */
  queryClient?: QueryClient;
}

const Stack = createNativeStackNavigator();
const Previous = () => null;

/** Draws a screen or an element as the app would, on top of an empty screen named `Previous`. */
export async function renderScreen(
  subject: ReactElement | ComponentType<any>,
  {
    preferences,
    queries = [],
    params,
    queryClient = new QueryClient(),
  }: Options = {},
) {
  queryClient.setDefaultOptions({
    queries: { retry: false, staleTime: Infinity, gcTime: Infinity },
    mutations: { gcTime: Infinity },
  });
  for (const [key, data] of queries) queryClient.setQueryData(key, data);
  act(() => setPreferences({ ...defaultPreferences, ...preferences }));

  const navigation = createNavigationContainerRef<any>();
  const Subject = isValidElement(subject)
    ? () => subject
    : (subject as ComponentType<any>);
  const result = render(
    <QueryClientProvider client={queryClient}>
      <KitProvider>
        <NavigationContainer
          ref={navigation}
          initialState={{
            index: 1,
            routes: [{ name: "Previous" }, { name: "Subject", params }],
          }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={Previous} />
            <Stack.Screen name="Subject" component={Subject} />
          </Stack.Navigator>
        </NavigationContainer>
      </KitProvider>
    </QueryClientProvider>,
  );
  await act(async () => undefined);
  return { ...result, queryClient, navigation };
}
