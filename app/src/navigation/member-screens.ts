// All that a guest does not need, loaded as one piece on first use. Split further, the form
// libraries that the pieces share would be moved by the bundler into everyone's first download.
export { DeleteAccountScreen } from '../account/delete-account-screen';
export { NicknameScreen } from '../account/nickname-form';
export { SecurityScreen } from '../account/security-screen';
export { SignInFlow, SignInScreen } from '../account/sign-in-screen';
export { MyChecksScreen } from '../checks/my-checks-screen';
export {
  PriceChangedScreen,
  SuggestItemScreen,
  SuggestPlaceScreen,
} from '../checks/suggestion-screens';
export { ChecksScreen } from '../curator/checks-screen';
export { ConsoleScreen } from '../curator/console-screen';
export { ImportScreen } from '../curator/imports/import-screen';
export { ImportsScreen } from '../curator/imports/imports-screen';
export { ModerationLogScreen } from '../curator/moderation/log-screen';
export { ReportsScreen } from '../curator/moderation/reports-screen';
export { EditPlaceScreen, NewPlaceScreen } from '../curator/places/place-editor-screens';
export { PlacesScreen } from '../curator/places/places-screen';
export { EditPriceScreen } from '../curator/prices/price-editor-screen';
export { SizeNamesScreen } from '../curator/prices/size-names-screen';
export { MenuScreen, RecheckScreen } from '../curator/recheck/recheck-screens';
export { TaxRatesScreen } from '../curator/tax-rates-screen';
export { BlockedScreen } from '../ratings/blocked-screen';
export { EditRatingScreen, RateScreen } from '../ratings/rating-screens';
export { ReportRatingScreen } from '../ratings/report-screen';
