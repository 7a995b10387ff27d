import type { Access } from '@pizza/core/accounts/access';

export const TAB_PATHS = {
  Prices: '',
  Map: 'map',
  Plan: 'plan',
  Favorites: 'favorites',
  Profile: 'profile',
};

export type TabName = keyof typeof TAB_PATHS;

type RouteFacts = [path: string, title: string, access: Access];

/** Every screen above the tabs: its web address, its title and who may open it. */
export const ROUTES = {
  Place: ['places/:id', 'Place', 'guest'],
  Price: ['prices/:id', 'Price', 'guest'],
  About: ['about', 'About', 'guest'],
  Rules: ['rules', 'Community rules', 'guest'],
  Privacy: ['privacy', 'Privacy', 'guest'],
  NotFound: ['*', 'Not found', 'guest'],
  SignIn: ['sign-in', 'Sign in', 'guest'],

  Rate: ['places/:id/rate', 'Rate this place', 'scout'],
  EditRating: ['profile/ratings/:id', 'Edit rating', 'member'],
  ReportRating: ['ratings/:id/report', 'Report rating', 'scout'],
  PriceChanged: ['prices/:id/changed', 'Price changed', 'scout'],
  SuggestItem: ['places/:id/suggest', 'Suggest an item', 'scout'],
  SuggestPlace: ['suggest', 'Suggest a place', 'scout'],
  MyRatings: ['profile/ratings', 'My ratings', 'member'],
  MyChecks: ['profile/checks', 'My price checks', 'member'],
  Blocked: ['profile/blocked', 'Blocked users', 'member'],
  Nickname: ['profile/nickname', 'Nickname', 'scout'],
  Security: ['profile/security', 'Password and devices', 'member'],
  DeleteAccount: ['delete-account', 'Delete account', 'member'],

  Console: ['curator', 'Curator console', 'curator'],
  Recheck: ['curator/recheck', 'Recheck', 'curator'],
  Places: ['curator/places', 'Places', 'curator'],
  NewPlace: ['curator/new-place', 'Add a place', 'curator'],
  Menu: ['curator/places/:id', 'Prices', 'curator'],
  EditPlace: ['curator/places/:id/edit', 'Edit place', 'curator'],
  SizeNames: ['curator/places/:id/sizes', 'Size names', 'curator'],
  EditPrice: ['curator/places/:id/price', 'Price entry', 'curator'],
  Reports: ['curator/reports', 'Reports', 'curator'],
  ModerationLog: ['curator/log', 'Moderation log', 'curator'],
  Checks: ['curator/checks', 'Price checks', 'curator'],
  Imports: ['curator/imports', 'Spreadsheets', 'curator'],
  Import: ['curator/imports/:id', 'Import', 'curator'],
  TaxRates: ['curator/tax', 'Tax rates', 'curator'],
} as const satisfies Record<string, RouteFacts>;

export type RouteName = keyof typeof ROUTES;

export const isRouteName = (name: string): name is RouteName => Object.hasOwn(ROUTES, name);
export const ROUTE_NAMES = Object.keys(ROUTES).filter(isRouteName);
