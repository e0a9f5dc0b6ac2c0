import {
  createObservable,
  type LifecycleState,
  type MutableObservable,
} from '../../../apps/mobile/src/native';

/** Follows the tab's visibility, and can also be set by hand. */
export function createLifecycle(): MutableObservable<LifecycleState> {
  const getTabState = (): LifecycleState => (document.hidden ? 'background' : 'active');
  const lifecycle = createObservable(getTabState());
  document.addEventListener('visibilitychange', () => lifecycle.setValue(getTabState()));
  return lifecycle;
}
