import type { Catalog } from '@pizza/core/catalog/catalog';
import { countyTime } from '@pizza/core/county/time';
import { membershipsIn, offersOf } from '@pizza/core/plan/offers';
import { rankPlans } from '@pizza/core/plan/plans';
import { counted } from '@pizza/core/words';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { CatalogNotLoaded, useCatalog } from '../catalog/catalog-provider';
import { ShareButton } from '../places/link-buttons';
import { useHourlyNow } from '../runtime/clock';
import { usePreference } from '../runtime/runtime';
import { useRefreshControl } from '../runtime/use-refresh-control';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Gradually } from '../ui/gradually';
import { Columns, Section, Stack } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { useIsWide } from '../ui/theme';
import { PlanCard } from './plan-card';
import { PlanControls } from './plan-controls';
import { PortionRule } from './portion-rule';
import { usePlanRequest, type PlanScreenProps } from './use-plan-request';

const PLANS_AT_A_TIME = 5;

export function PlanScreen(props: PlanScreenProps): ReactNode {
  const catalog = useCatalog();
  return catalog ? <Planner {...props} catalog={catalog} /> : <CatalogNotLoaded />;
}

function Planner({ catalog, ...screen }: PlanScreenProps & { catalog: Catalog }): ReactNode {
  const { request, origin, sharedArea, path, change } = usePlanRequest(screen);
  const [memberships] = usePreference('memberships');
  const [shown, setShown] = useState(PLANS_AT_A_TIME);

  const now = useHourlyNow(catalog);
  const offers = useMemo(() => offersOf(catalog, now), [catalog, now]);
  const clubs = useMemo(() => membershipsIn(catalog), [catalog]);
  // The controls answer a tap at once, and the plans follow.
  const planned = useDeferredValue(request);
  const plans = useMemo(
    () =>
      rankPlans(
        offers,
        { ...planned, origin, memberships, weekday: countyTime(now).weekday },
        shown + 1,
      ),
    [offers, planned, origin, memberships, now, shown],
  );

  const people = planned.adults + planned.children;
  const title = `Cheapest for ${counted(people, 'person', 'people')}`;
  return (
    <Screen width={useIsWide() ? 'desk' : 'page'} refreshControl={useRefreshControl()}>
      <Columns least={440} gap="lg">
        <Stack gap="sm">
          <PlanControls
            request={request}
            memberships={clubs}
            hasOrigin={origin !== null}
            onChange={change}
          />
          <PortionRule party={request} onChange={change} />
          {sharedArea && (
            <Notice
              icon="pin"
              action={
                <Button
                  variant="quiet"
                  label="Use mine"
                  onPress={() => screen.navigation.setParams({ near: undefined })}
                />
              }
            >
              {`This link measures from ${sharedArea}.`}
            </Notice>
          )}
        </Stack>
        <Section
          title={title}
          action={
            <ShareButton variant="quiet" title={`Pizza: ${title.toLowerCase()}`} path={path} />
          }
        >
          <Gradually first={1}>
            {plans.slice(0, shown).map((plan, rank) => (
              <PlanCard key={rank} plan={plan} isBest={rank === 0} />
            ))}
          </Gradually>
          {plans.length > shown && (
            <Button
              variant="quiet"
              icon="down"
              label="Show more places"
              onPress={() => setShown(shown + PLANS_AT_A_TIME)}
            />
          )}
          {plans.length === 0 && (
            <EmptyState
              icon="people"
              title={people === 0 ? 'Who is eating?' : 'No plan fits'}
              advice={
                people === 0
                  ? 'Add an adult or a child.'
                  : 'No place in reach has a pizza of known size that fits. Look farther, or loosen a choice.'
              }
            />
          )}
        </Section>
      </Columns>
    </Screen>
  );
}
