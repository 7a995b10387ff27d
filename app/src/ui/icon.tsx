import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import BanIcon from 'lucide-react-native/icons/ban';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import DownloadIcon from 'lucide-react-native/icons/download';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import FlagIcon from 'lucide-react-native/icons/flag';
import GlobeIcon from 'lucide-react-native/icons/globe';
import InfoIcon from 'lucide-react-native/icons/info';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MailIcon from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MinusIcon from 'lucide-react-native/icons/minus';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PercentIcon from 'lucide-react-native/icons/percent';
import PhoneIcon from 'lucide-react-native/icons/phone';
import PizzaIcon from 'lucide-react-native/icons/pizza';
import PlusIcon from 'lucide-react-native/icons/plus';
import ScrollTextIcon from 'lucide-react-native/icons/scroll-text';
import SearchIcon from 'lucide-react-native/icons/search';
import Share2Icon from 'lucide-react-native/icons/share-2';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import ShoppingBasketIcon from 'lucide-react-native/icons/shopping-basket';
import StarIcon from 'lucide-react-native/icons/star';
import StoreIcon from 'lucide-react-native/icons/store';
import TagIcon from 'lucide-react-native/icons/tag';
import TagsIcon from 'lucide-react-native/icons/tags';
import TrashIcon from 'lucide-react-native/icons/trash';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import UploadIcon from 'lucide-react-native/icons/upload';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import UsersIcon from 'lucide-react-native/icons/users';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useColors, type Tone } from './theme';

// Imported one by one, since the package's index would put every icon in the bundle.
const ICONS = {
  restaurant: PizzaIcon,
  grocery: ShoppingBasketIcon,
  prices: TagsIcon,
  map: MapIcon,
  pin: MapPinIcon,
  people: UsersIcon,
  star: StarIcon,
  profile: UserRoundIcon,
  search: SearchIcon,
  close: XIcon,
  next: ChevronRightIcon,
  down: ChevronDownIcon,
  up: ChevronUpIcon,
  check: CheckIcon,
  add: PlusIcon,
  subtract: MinusIcon,
  directions: NavigationIcon,
  phone: PhoneIcon,
  share: Share2Icon,
  external: ExternalLinkIcon,
  offline: WifiOffIcon,
  info: InfoIcon,
  warning: TriangleAlertIcon,
  more: EllipsisIcon,
  locate: LocateFixedIcon,
  sort: ArrowUpDownIcon,
  deal: TagIcon,
  fell: TrendingDownIcon,
  report: FlagIcon,
  block: BanIcon,
  edit: PencilIcon,
  remove: TrashIcon,
  signOut: LogOutIcon,
  key: KeyRoundIcon,
  shield: ShieldCheckIcon,
  sheet: FileSpreadsheetIcon,
  checklist: ListChecksIcon,
  percent: PercentIcon,
  mail: MailIcon,
  rules: BookOpenIcon,
  upload: UploadIcon,
  download: DownloadIcon,
  undo: Undo2Icon,
  store: StoreIcon,
  log: ScrollTextIcon,
  back: ArrowLeftIcon,
  globe: GlobeIcon,
};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  isFilled?: boolean;
}

const FIXED_SIZE = { flexShrink: 0 };

export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'ink',
  isFilled = false,
}: Props): ReactNode {
  const Glyph = ICONS[name];
  const color = useColors()[tone];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={color}
      fill={isFilled ? color : 'none'}
      style={FIXED_SIZE}
    />
  );
});
