import { createContext, use, useEffect, useState, type ComponentType, type ReactNode } from 'react';

/** What stands in for code that is still loading. */
export const WhileLoading = createContext<ReactNode>(null);

/** Loads a component's code when it is first shown. React's `lazy` would hold its spinner for 300 ms, however fast that was. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let loaded: { default: ComponentType<Props> } | undefined;
  return function OnDemand(props: Props): ReactNode {
    const [module, setModule] = useState(loaded);
    useEffect(() => {
      if (module) return;
      load().then(
        arrived => setModule((loaded = arrived)),
        // Thrown while rendering, it reaches the nearest `CrashGuard`.
        (error: unknown) =>
          setModule(() => {
            throw error;
          }),
      );
    }, [module]);
    return module ? <module.default {...props} /> : use(WhileLoading);
  };
}
