// Just enough of a phone for the real Android bundle to start. No layout, gesture or worklet runs.
import { randomUUID } from "node:crypto";
import { createContext, runInContext } from "node:vm";
import * as scheduler from "scheduler";
import { nativeSqlite } from "./nativeSqlite";

type Props = Record<string, unknown>;

export interface NativeView {
  tag: number;
  props: Props;
  children: NativeView[];
  /** What React knows the view by. */
  handle: object;
}

/** An object that makes up, once, whichever member it lacks. */
const filledIn = (own: Props, make: (name: string) => unknown) =>
  new Proxy(own, {
    get: (members, name) =>
      typeof name === "symbol" || name === "then" ? undefined : (members[name] ??= make(name)),
  });

/** A native module whose other methods do nothing. */
const stub = (own: Props = {}, constants = {}) =>
  filledIn({ getConstants: () => constants, ...own }, () => async () => undefined);

/** What C++ hands over claims to have every key. */
const hostObject = <T extends object>(own: T) => new Proxy(own, { has: () => true });

const SCREEN = { width: 1080, height: 2340, scale: 2.75, fontScale: 1 };
const FRAME = { x: 0, y: 0, width: 393, height: 851 };

export async function startOnAndroid(bundle: string) {
  const complaints: string[] = [];
  const complain = (problem: unknown) =>
    void complaints.push(String((problem as Error).stack ?? problem));
  const sqlite = await nativeSqlite();
  let screen: NativeView[] = [];
  let dispatch: (handle: object, type: string, event: Props) => void;

  const clone = (view: NativeView, children: NativeView[] = [], props = {}) =>
    hostObject({
      ...view,
      children: [...children],
      props: { ...view.props, ...props },
    });
  const renderer = {
    createNode: (tag: number, _name: string, _root: number, props: Props, handle: object) =>
      hostObject({ tag, props: { ...props }, children: [], handle }),
    cloneNodeWithNewChildren: clone,
    cloneNodeWithNewProps: (view: NativeView, props: Props) => clone(view, view.children, props),
    cloneNodeWithNewChildrenAndProps: (view: NativeView, props: Props) => clone(view, [], props),
    appendChild: (view: NativeView, child: NativeView) => view.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: NativeView[], child: NativeView) => set.push(child),
    completeRoot: (_root: number, set: NativeView[]) => (screen = set),
    registerEventHandler: (handler: typeof dispatch) => (dispatch = handler),
  };

  const nativeModules = {
    DeviceInfo: stub(
      {},
      { Dimensions: { windowPhysicalPixels: SCREEN, screenPhysicalPixels: SCREEN } },
    ),
    PlatformConstants: stub({}, { Version: 36, reactNativeVersion: { major: 0, minor: 86 } }),
    SourceCode: stub({}, { scriptURL: "assets://index.android.bundle" }),
    RNCSafeAreaContext: stub(
      {},
      {
        initialWindowMetrics: { frame: FRAME, insets: { top: 24, right: 0, bottom: 24, left: 0 } },
      },
    ),
    // The stack keeps a screen until it has slid away.
    NativeAnimatedModule: stub({
      startAnimatingNode: (_id: number, _node: number, _config: Props, end: (how: Props) => void) =>
        setTimeout(end, 0, { finished: true }),
    }),
    EXDevLauncher: false,
    NativeMicrotasksCxx: { queueMicrotask },
    NativeReactNativeFeatureFlagsCxx: filledIn({}, () => () => undefined),
    ExceptionsManager: stub({ reportException: ({ message }: Error) => complain(message) }),
  };
  const expoModules = {
    ExpoSQLite: stub(sqlite.module),
    ExpoCrypto: stub({ randomUUID }),
    ExpoCryptoAES: filledIn({}, () => class {}),
    ExpoFontLoader: stub({ getLoadedFonts: () => [] }),
    ExpoAsset: stub({ downloadAsync: async (name: string) => `file:///${name}` }),
    FileSystem: filledIn({}, () => class {}),
    ExponentConstants: {},
    ExpoGo: false,
    ExpoUpdates: false,
  };

  const timers: NodeJS.Timeout[] = [];
  const later = (work: () => void, ms = 0) => Number(timers[timers.push(setTimeout(work, ms)) - 1]);
  const phone = createContext({
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$useAlwaysAvailableJSErrorHandling: true,
    RN$handleException: complain,
    RN$registerCallableModule: () => undefined,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: filledIn(renderer, () => () => undefined),
    nativeModuleProxy: filledIn(nativeModules, () => stub()),
    __workletsModuleProxy: filledIn({}, () => () => hostObject({})),
    __reanimatedModuleProxy: filledIn({}, () => () => undefined),
    expo: filledIn({ modules: filledIn(expoModules, () => stub()) }, () => class {}),
    nativeLoggingHook: (text: string, level: number) => level > 1 && complain(text),
    TextEncoder,
    nativeRuntimeScheduler: scheduler,
    setTimeout: later,
    clearTimeout,
    setInterval: () => 0,
    clearInterval,
    requestAnimationFrame: (draw: (time: number) => void) =>
      later(() => draw(performance.now()), 16),
    cancelAnimationFrame: clearTimeout,
  });
  runInContext(bundle, phone);
  if (complaints.length > 0) throw new Error(complaints.join("\n"));
  phone.RN$AppRegistry.runApplication("main", { rootTag: 1, initialProps: {}, fabric: true });

  const within = (views: NativeView[]): NativeView[] =>
    views
      .filter(({ props }) => props.importantForAccessibility !== "no-hide-descendants")
      .flatMap((view) => [view, ...within(view.children)]);

  return {
    complaints,
    databases: sqlite.databases,
    /** The views that a screen reader could reach. */
    views: () => within(screen),
    textOf: (view: NativeView) =>
      within([view])
        .map(({ props }) => props.text ?? "")
        .join(""),
    send: (view: NativeView, type: string, event: Props = {}) =>
      dispatch(view.handle, type, { target: view.tag, ...event }),
    stop: () => timers.forEach(clearTimeout),
  };
}
