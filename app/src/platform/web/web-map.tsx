import type { ReactNode } from 'react';
import { NotLoaded } from '../../runtime/loaded';
import { useModule } from '../../runtime/use-module';
import type { MapProps } from '../platform';

export function WebMap(props: MapProps): ReactNode {
  const leaflet = useModule('leaflet-map', () => import('./leaflet-map'));
  if (leaflet.data) return <leaflet.data.LeafletMap {...props} />;
  return leaflet.isError && <NotLoaded query={leaflet} />;
}
