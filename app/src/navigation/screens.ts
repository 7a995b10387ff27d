import type { ComponentType } from 'react';
import { AboutScreen, PrivacyScreen, RulesScreen } from '../about/about-screens';
import { SIGN_IN_UNAVAILABLE } from '../account/gate';
import { PlaceScreen } from '../places/place-screen';
import { PriceScreen } from '../prices/price-screen';
import { MyRatingsScreen } from '../ratings/own-ratings';
import { lazyScreen } from './lazy-screen';
import { NotFoundScreen } from './not-found-screen';
import type { ScreenProps } from './params';
import type { RouteName } from './routes';

export const SCREENS: { [Name in RouteName]: ComponentType<ScreenProps<Name>> } = {
  Place: PlaceScreen,
  Price: PriceScreen,
  About: AboutScreen,
  Rules: RulesScreen,
  Privacy: PrivacyScreen,
  NotFound: NotFoundScreen,
  SignIn: lazyScreen('SignInScreen', SIGN_IN_UNAVAILABLE),
  Rate: lazyScreen('RateScreen'),
  EditRating: lazyScreen('EditRatingScreen'),
  ReportRating: lazyScreen('ReportRatingScreen'),
  PriceChanged: lazyScreen('PriceChangedScreen'),
  SuggestItem: lazyScreen('SuggestItemScreen'),
  SuggestPlace: lazyScreen('SuggestPlaceScreen'),
  MyRatings: MyRatingsScreen,
  MyChecks: lazyScreen('MyChecksScreen'),
  Blocked: lazyScreen('BlockedScreen'),
  Nickname: lazyScreen('NicknameScreen'),
  Security: lazyScreen('SecurityScreen'),
  DeleteAccount: lazyScreen('DeleteAccountScreen'),
  Console: lazyScreen('ConsoleScreen'),
  Recheck: lazyScreen('RecheckScreen'),
  Places: lazyScreen('PlacesScreen'),
  NewPlace: lazyScreen('NewPlaceScreen'),
  Menu: lazyScreen('MenuScreen'),
  EditPlace: lazyScreen('EditPlaceScreen'),
  SizeNames: lazyScreen('SizeNamesScreen'),
  EditPrice: lazyScreen('EditPriceScreen'),
  Reports: lazyScreen('ReportsScreen'),
  ModerationLog: lazyScreen('ModerationLogScreen'),
  Checks: lazyScreen('ChecksScreen'),
  Imports: lazyScreen('ImportsScreen'),
  Import: lazyScreen('ImportScreen'),
  TaxRates: lazyScreen('TaxRatesScreen'),
};
