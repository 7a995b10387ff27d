import { findArea } from '@pizza/core/county/areas';
import type { Point } from '@pizza/core/county/distance';
import { readPlanParams, toPlanParams, type PlanRequest } from '@pizza/core/plan/plan-request';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo } from 'react';
import { useWhereabouts } from '../location/location-provider';
import type { TabParams } from '../navigation/params';
import { usePreference, useRuntime } from '../runtime/runtime';

export type PlanScreenProps = BottomTabScreenProps<TabParams, 'Plan'>;

interface PlanState {
  request: PlanRequest;
  origin: Point | null;
  /** The area that a shared link measures from, until the resident chooses their own. */
  sharedArea: string | undefined;
  /** A link to this plan. It can name a ZIP code or town, and never holds the device's location. */
  path: string;
  change: (change: Partial<PlanRequest>) => void;
}

/** The request lives in the screen's address, over the choices that the device remembers. */
export function usePlanRequest({ route: { params }, navigation }: PlanScreenProps): PlanState {
  const { preferences } = useRuntime();
  const { origin, radiusMiles, areaName } = useWhereabouts();
  const [adultSlices] = usePreference('adultSlices');
  const [childSlices] = usePreference('childSlices');
  const request = useMemo(
    () => readPlanParams(params ?? {}, { adultSlices, childSlices, radiusMiles }),
    [params, adultSlices, childSlices, radiusMiles],
  );

  useEffect(
    () =>
      preferences.subscribe((next, last) => {
        if (next.areaName !== last.areaName) navigation.setParams({ near: undefined });
        if (next.radiusMiles !== last.radiusMiles) navigation.setParams({ radiusMiles: undefined });
      }),
    [preferences, navigation],
  );

  const shared = findArea(params?.near);
  const near = shared?.name ?? areaName;
  return {
    request,
    origin: shared ?? origin,
    sharedArea: shared?.name,
    path: `/plan?${String(new URLSearchParams({ ...toPlanParams(request), ...(near && { near }) }))}`,
    change(change) {
      navigation.setParams(toPlanParams(change));
      // The price list's cost per adult follows the same rule.
      if (change.adultSlices || change.childSlices) preferences.setState(change);
    },
  };
}
