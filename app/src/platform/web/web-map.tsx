import type { ReactNode } from 'react';
import { useModule } from '../../runtime/use-module';
import type { MapProps } from '../platform';

export function WebMap(props: MapProps): ReactNode {
  const leaflet = useModule('leaflet-map', () => import('./leaflet-map')).data;
  return leaflet && <leaflet.LeafletMap {...props} />;
}
