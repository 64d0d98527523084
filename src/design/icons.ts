// One import per icon: the package index would add 1.6 MB of bytecode.
import Blend from 'lucide-react-native/icons/blend';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleX from 'lucide-react-native/icons/circle-x';
import Copy from 'lucide-react-native/icons/copy';
import Feather from 'lucide-react-native/icons/feather';
import Globe from 'lucide-react-native/icons/globe';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';

export const ICONS = {
  back: ChevronLeft,
  borrowing: Handshake,
  breakup: HeartCrack,
  choose: ChevronsUpDown,
  clear: CircleX,
  copy: Copy,
  dating: MessageCircleHeart,
  delete: Trash,
  draw: Shuffle,
  error: CircleAlert,
  expand: ChevronDown,
  favorite: Heart,
  forward: ChevronRight,
  friends: UsersRound,
  help: LifeBuoy,
  history: RotateCcwClock,
  language: Languages,
  lock: Lock,
  mix: Blend,
  noResults: SearchX,
  offline: WifiOff,
  playful: PartyPopper,
  practical: CheckCheck,
  privacy: ShieldCheck,
  region: Globe,
  school: GraduationCap,
  search: Search,
  sensitive: Feather,
  settings: Settings,
  success: Check,
  work: BriefcaseBusiness,
};

export type IconName = keyof typeof ICONS;

/** The icons that point along the reading direction. */
export const DIRECTIONAL_ICONS: IconName[] = ['back', 'draw', 'forward'];
