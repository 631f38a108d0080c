import { screen } from 'expo-router/testing-library';

interface Fiber {
  type: { displayName?: string; name?: string } | string | null;
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

/** React marks a component whose function ran in a render. Its developer tools read the same flag. */
const PERFORMED_WORK = 1;

/** A subtree that a render never entered keeps its fibers, and their flags are those of an earlier render. */
function collect(fiber: Fiber, names: Set<string>) {
  if (fiber.flags & PERFORMED_WORK && fiber.type && typeof fiber.type !== 'string')
    return void names.add(fiber.type.displayName ?? fiber.type.name ?? 'unnamed');
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) collect(child, names);
}

/** The outermost components that were drawn again during `action`, by name. */
export async function componentsRedrawn(action: () => Promise<void>) {
  let top = (screen.UNSAFE_root as unknown as { _fiber: { return: unknown; stateNode: object } })._fiber;
  while (top.return) top = top.return as typeof top;
  const root = top.stateNode as { current: Fiber };

  const names = new Set<string>();
  let { current } = root;
  Object.defineProperty(root, 'current', {
    configurable: true,
    get: () => current,
    set: (committed: Fiber) => collect((current = committed), names),
  });
  await action();
  Object.defineProperty(root, 'current', { value: current, writable: true });
  return [...names].sort();
}
