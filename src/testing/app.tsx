import { router, type Href } from 'expo-router';
import { act, cleanup, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { Settings } from '@/store/saved';

import { sourceFiles, withFreshModules } from './fresh-modules';
import { endProcess, storage } from './phone';
import { SETTINGS } from './samples';

type Name = string | RegExp;
type Scope = Pick<typeof screen, 'getByRole'>;

const FOLDERS = ['app', 'components', 'config', 'hooks', 'i18n', 'services', 'store'];

let running: ReturnType<typeof renderRouter> | undefined;

afterEach(() => killApp());

/** Lets time pass. Each round of effects may start the next, so it passes in several turns. */
export async function pass(ms = 100) {
  for (let turn = 0; turn < 4; turn++) await act(() => jest.advanceTimersByTimeAsync(ms / 4));
}

/** Something that happens outside the app, and what follows from it. */
export async function happen(event: () => unknown) {
  await act(async () => void event());
  await pass();
}

export async function killApp() {
  await endProcess(cleanup);
  running = undefined;
}

/** Starts the whole app in a new process. `replaced` puts other screens in the place of some routes. */
export async function launch(initialUrl = '/', replaced: Record<string, () => unknown> = {}) {
  await killApp();
  const routes = withFreshModules(FOLDERS, () =>
    Object.fromEntries(sourceFiles('app').map(({ name, path }) => [name.replace(/\.tsx$/, ''), require(path)])),
  );
  for (const [name, Screen] of Object.entries(replaced)) routes[name] = { ...routes[name], default: Screen };
  running = renderRouter(routes, { initialUrl });
  await pass();
  await pass();
}

/** For `launch`: a route whose screen throws as it is drawn. React's report of that error is not noise. */
export function brokenScreen(route: string) {
  const message = `${route} is broken`;
  const report = jest.mocked(console.error).getMockImplementation()!;
  jest.mocked(console.error).mockImplementation((...parts) => {
    if (!parts.some((part) => String(part).includes(message))) report(...parts);
  });
  function Broken(): never {
    throw new Error(message);
  }
  return { [route]: Broken };
}

/** As if the cook had been through onboarding. */
export function onboard(settings: Partial<Settings> = {}) {
  storage.put('settings', 'main', { ...SETTINGS, ...settings });
}

export const pathname = () => running!.getPathname();
export const visit = (href: Href) => happen(() => router.navigate(href));
export const back = () => happen(() => router.back());

export async function press(name: Name, role = 'button', scope: Scope = screen) {
  fireEvent.press(scope.getByRole(role, { name }));
  // Long enough that the next press is not half of a double tap.
  await pass(300);
}

export async function type(label: string, text: string) {
  const [input] = screen.getAllByLabelText(label).filter((field) => (field.type as string) === 'TextInput');
  fireEvent.changeText(input!, text);
  await pass();
}

/** The addresses of the pictures on the screens that are mounted. */
export const pictures = () =>
  screen.UNSAFE_root.findAll((node) => (node.type as string) === 'ExpoImage').map(({ props }) => props.source.uri);
