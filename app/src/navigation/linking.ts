import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './params';
import { ROUTE_NAMES, ROUTES, TAB_PATHS } from './routes';

type Linking = LinkingOptions<StackParams>;

const config: Linking['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: TAB_PATHS },
    ...Object.fromEntries(ROUTE_NAMES.map((name) => [name, ROUTES[name][0]])),
  },
};

/** Under a linked screen go those that its path passes through, so that Back and Save lead to them. */
function stateWithParents(path: string): ReturnType<typeof getStateFromPath> {
  const state = getStateFromPath(path, config);
  if (!state || state.routes.length < 2) return state;
  const [tabs, screen] = state.routes;
  const parts = path.split('?')[0].split('/').filter(Boolean);
  const parents = parts
    .slice(1)
    .flatMap(
      (_, last) =>
        getStateFromPath(parts.slice(0, last + 1).join('/'), config)?.routes.at(-1) ?? [],
    )
    .filter(({ name }) => name !== 'NotFound');
  return { routes: [...(parents.at(0)?.name === 'Tabs' ? [] : [tabs]), ...parents, screen] };
}

export function linkingFor(origin: string): Linking {
  return { prefixes: ['fairfaxpizza://', origin], config, getStateFromPath: stateWithParents };
}
