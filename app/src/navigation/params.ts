import type { PlanParams } from '@pizza/core/plan/plan-request';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RouteName, ROUTES, TabName } from './routes';

export type TabParams = Record<Exclude<TabName, 'Plan'>, undefined> & {
  Plan: PlanParams | undefined;
};

/** The screens that take more than the id in their path. */
type OwnParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Place: { id: string; price?: string };
  SignIn: { next?: string; id?: string } | undefined;
  NewPlace: { check?: string } | undefined;
  EditPrice: { id: string; price?: string };
};

export type StackParams = OwnParams & {
  [
    Name in Exclude<RouteName, keyof OwnParams>
  ]: (typeof ROUTES)[Name][0] extends `${string}:id${string}` ? { id: string } : undefined;
};

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParams, Name>;
