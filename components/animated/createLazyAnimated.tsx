import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';

/** Renders `StaticVersion` while the animation libraries load, and also if they cannot be loaded. */
export function createLazyAnimated<Props extends object>(
  selectComponent: (components: typeof import('.')) => ComponentType<Props>,
  StaticVersion: ComponentType<Props>,
): ComponentType<Props> {
  const AnimatedVersion = lazy(async () => ({
    default: await import('.').then(selectComponent, () => StaticVersion),
  }));
  return function LazyAnimated(props: Props): ReactElement {
    return (
      <Suspense fallback={<StaticVersion {...props} />}>
        <AnimatedVersion {...props} />
      </Suspense>
    );
  };
}
