import { readdirSync } from 'node:fs';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createStores } from '../../src/stores/createStores';
import { AppProvider } from '../../src/ui/appContext';
import { createSine } from '../support/signals';
import { createTestPhonePlatform } from './phonePlatform';

const APP_DIRECTORY = 'src/app';
const VIEW_LAYOUT = { x: 0, y: 0, width: 390, height: 400 };

/** "(tabs)/index.tsx" is "/". A dynamic segment gets an id that does not exist. */
function convertToPathname(routeFile) {
  const path = routeFile.replace(/\.tsx$/, '').replace(/\[.+?\]/g, 'unknown');
  const segments = path.split('/').filter((name) => name !== 'index' && !name.startsWith('('));
  return `/${segments.join('/')}`;
}

const PATHNAMES = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((path) => path.endsWith('.tsx') && !/(^|\/)[_+]/.test(path))
  .map(convertToPathname);

/** Replaces the app's redirect, which would hide a pathname that opens no route. */
function UnmatchedRoute() {
  throw new Error('the pathname matches no route');
}

function advanceTimers() {
  return act(() => jest.advanceTimersByTimeAsync(500));
}

/** The test renderer computes no layout, and a plot is drawn only once it has a size. */
async function layOutViews() {
  const views = screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout);
  for (const view of views) {
    await act(async () =>
      view.props.onLayout({ nativeEvent: { layout: VIEW_LAYOUT }, persist() {} }),
    );
  }
  await advanceTimers();
}

async function openApp(pathname, { isOnboarded = true } = {}) {
  const { platform, audioIo } = createTestPhonePlatform();
  const stores = await createStores(platform);
  stores.settings.update({ isOnboarded });
  const routes = { appDir: APP_DIRECTORY, overrides: { '+not-found': UnmatchedRoute } };
  renderRouter(routes, {
    initialUrl: pathname,
    wrapper: ({ children }) => <AppProvider stores={stores}>{children}</AppProvider>,
  });
  await advanceTimers();
  await layOutViews();
  return { stores, audioIo };
}

async function measureTone({ stores, audioIo }) {
  await act(() => stores.microphone.start());
  await act(async () => audioIo.pushSamples(createSine({ hz: 1000, levelDbfs: -20, seconds: 2 })));
  await layOutViews();
}

// React logs every error that an error boundary catches.
beforeEach(() => void jest.spyOn(console, 'error'));
afterEach(() => console.error.mockRestore());

test.each(PATHNAMES)('%s renders without an error, stopped and running', async (pathname) => {
  const app = await openApp(pathname);
  await measureTone(app);
  expect(console.error).not.toHaveBeenCalled();
});

test('a route that throws is detected', async () => {
  console.error.mockImplementation(() => undefined);
  await openApp('/no-such-route');
  expect(console.error.mock.calls.join()).toContain('the pathname matches no route');
});

test('the first launch leads to the Analyzer', async () => {
  await openApp('/', { isOnboarded: false });
  fireEvent.press(screen.getByTestId('onboarding-continue'));
  await advanceTimers();
  expect(screen.getByTestId('start-stop')).toBeTruthy();
});

test('the Analyzer shows the level of a captured tone', async () => {
  await measureTone(await openApp('/'));
  expect(screen.getByTestId('tile-leq').props.children).toBe('−20.0');
});

test.each(['/', '/spectrogram'])('%s passes a picture to its Skia view', async (pathname) => {
  await measureTone(await openApp(pathname));
  expect(screen.UNSAFE_root.findAll((node) => node.props.picture).length).toBeGreaterThan(0);
});

test('a sheet opens over the screen and closes', async () => {
  await measureTone(await openApp('/'));
  fireEvent.press(screen.getByTestId('export'));
  expect(screen.getByTestId('export-png')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Close'));
  expect(screen.queryByTestId('export-png')).toBeNull();
});

if (Platform.OS === 'android') {
  test('the back button leaves full screen', async () => {
    const { plot } = (await openApp('/')).stores;
    act(() => plot.toggleFullScreen());
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(plot.isFullScreen).toBe(false);
  });
}
