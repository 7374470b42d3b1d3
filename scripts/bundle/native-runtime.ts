/** A stand-in for what React Native's native side installs before a bundle runs, on a phone with no account. */
import { randomBytes } from 'node:crypto';
import nitroPackage from 'react-native-nitro-modules/package.json';

export type ShadowNode = { props: { text?: string }; children: ShadowNode[] };
type Props = ShadowNode['props'];

const DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA = {
  insets: { top: 24, bottom: 24, left: 0, right: 0 },
  frame: { x: 0, y: 0, ...DIMENSIONS },
};

/** Every member that `members` lacks is a function that returns undefined. */
function createStub(members: Record<string, unknown> = {}): object {
  return new Proxy(members, {
    get: (target, name: string) => (name in target ? target[name] : () => undefined),
  });
}

function createModule(constants: object = {}, methods: object = {}): object {
  return createStub({ ...constants, getConstants: () => constants, ...methods });
}

const NATIVE_MODULES: Record<string, object | null> = {
  AppState: createModule({ initialAppState: 'active' }),
  DeviceInfo: createModule({ Dimensions: { window: DIMENSIONS, screen: DIMENSIONS } }),
  IntentAndroid: createStub({ getInitialURL: async () => null }),
  LinkingManager: createStub({ getInitialURL: async () => null }),
  NativeDOMCxx: createStub({ linkRootNode: () => ({}) }),
  NativeMicrotasksCxx: { queueMicrotask },
  NativePerformanceCxx: null,
  NotifeeApiModule: createModule({}, { getInitialNotification: async () => null }),
  RNAsyncStorage: createStub({ getValues: async () => [] }),
  RNCNetInfo: createStub({ getCurrentState: async () => ({ type: 'wifi', isConnected: true }) }),
  RNCSafeAreaContext: createModule({ initialWindowMetrics: SAFE_AREA }),
  RNGestureHandlerModule: createStub({ install: () => true }),
  RNGetRandomValues: { getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64') },
  RNKeychainManager: createModule({}, { getGenericPasswordForOptions: async () => false }),
};

function createUiManager(onCommit: (rootNodes: ShadowNode[]) => void): object {
  return createStub({
    createNode: (_tag: number, _name: string, _rootTag: number, props: Props) => ({ props, children: [] }),
    cloneNodeWithNewChildren: (node: ShadowNode) => ({ ...node, children: [] }),
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode) => ({ ...node, children: [] }),
    cloneNodeWithNewProps: (node: ShadowNode) => node,
    appendChild: (parent: ShadowNode, child: ShadowNode) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet: ShadowNode[], child: ShadowNode) => childSet.push(child),
    completeRoot: (_rootTag: number, rootNodes: ShadowNode[]) => onCommit(rootNodes),
  });
}

/** No worklet runs, so every shared value keeps its initial value. */
function createWorkletsProxy(): object {
  const createReference = (): object => ({});
  return new Proxy(
    {},
    { get: (_target, name: string) => (name.startsWith('create') ? createReference : () => false) },
  );
}

type Listeners = {
  onCommit: (rootNodes: ShadowNode[]) => void;
  onLog: (message: string, level: number) => void;
};

export function createNativeGlobals({ onCommit, onLog }: Listeners): Record<string, unknown> {
  return {
    ...{ atob, btoa, clearInterval, clearTimeout, setInterval, setTimeout, TextEncoder },
    requestAnimationFrame: (callback: () => void) => setTimeout(callback),
    cancelAnimationFrame: clearTimeout,
    HermesInternal: createStub({ hasPromise: () => true }),
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule: () => undefined,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: createUiManager(onCommit),
    nativeLoggingHook: onLog,
    nativeModuleProxy: new Proxy(NATIVE_MODULES, {
      get: (modules, name: string) => (name in modules ? modules[name] : createModule()),
    }),
    NitroModulesProxy: createStub({ version: nitroPackage.version }),
    __OPSQLiteProxy: createStub(),
    __reanimatedModuleProxy: createStub(),
    __workletsModuleProxy: createWorkletsProxy(),
  };
}
