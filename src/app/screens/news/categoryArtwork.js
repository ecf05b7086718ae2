import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';

/** The icon and the palette colour of each news category. */
export const CATEGORY_ARTWORK = {
    patch: {icon: Scale, color: 'ally'},
    event: {icon: CalendarDays, color: 'negative'},
    esports: {icon: Trophy, color: 'accent'},
    newContent: {icon: Sparkles, color: 'ally'},
    skin: {icon: Shirt, color: 'diamond'},
    fairPlay: {icon: ShieldCheck, color: 'positive'},
};
