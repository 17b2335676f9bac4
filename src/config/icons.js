import Building2 from 'lucide-react-native/icons/building-2';
import Gavel from 'lucide-react-native/icons/gavel';
import HardHat from 'lucide-react-native/icons/hard-hat';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Plane from 'lucide-react-native/icons/plane';
import Receipt from 'lucide-react-native/icons/receipt';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';

export const AREA_ICONS = {
  criminal: Gavel,
  family: Users,
  labour: HardHat,
  enforcement: Landmark,
  tenancy: KeyRound,
  commercial: Building2,
  inheritance: ScrollText,
  immigration: Plane,
  consumer: ShoppingBag,
  tax: Receipt,
};

export const CONSULTATION_TYPE_ICONS = {
  video: Video,
  voice: Phone,
  message: MessageCircle,
};
