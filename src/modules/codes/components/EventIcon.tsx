import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import IvBag from 'lucide-react-native/icons/iv-bag';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Zap from 'lucide-react-native/icons/zap';
import {Glyph, type IconComponent} from '@components/Glyph';
import {GlyphCircle} from '@components/GlyphCircle';
import {Lungs, NotePage, Syringe} from '@components/icons/pathIcons';
import {
  isNonShockableRhythm,
  isShockableRhythm,
} from '@modules/catalog/helpers/rhythms';
import type {Tone} from '@styles/tones';
import type {EventContent, EventType} from '../eventContent';

export type EventAppearance = {
  icon: IconComponent;
  tone: Tone;
  isFilled?: boolean;
};

/** For a button or menu row that stands for a whole event type. */
export const EVENT_APPEARANCES: Record<EventType, EventAppearance> = {
  drug: {icon: Syringe, tone: 'brand'},
  shock: {icon: Zap, tone: 'danger', isFilled: true},
  rhythm: {icon: Activity, tone: 'danger'},
  airway: {icon: Lungs, tone: 'info', isFilled: true},
  access: {icon: Droplet, tone: 'info'},
  diagnostic: {icon: FlaskConical, tone: 'info'},
  fluid: {icon: IvBag, tone: 'info'},
  compressions: {icon: Heart, tone: 'info', isFilled: true},
  rosc: {icon: HeartPulse, tone: 'success'},
  note: {icon: NotePage, tone: 'warning'},
  procedure: {icon: Stethoscope, tone: 'info'},
  observation: {icon: Gauge, tone: 'info'},
  voiceGap: {icon: MicOff, tone: 'muted'},
};

function getEventAppearance(content: EventContent): EventAppearance {
  const appearance = EVENT_APPEARANCES[content.type];
  if (content.type === 'rhythm' && !isShockableRhythm(content.rhythm)) {
    const tone = isNonShockableRhythm(content.rhythm) ? 'info' : 'success';
    return {...appearance, tone};
  }
  if (content.type === 'compressions' && content.action === 'pause') {
    return {...appearance, icon: Pause};
  }
  return appearance;
}

type Props = {
  /** An event, or bare content. */
  content: EventContent;
  /** Draws the icon on a tinted 36 pt circle. Otherwise it is a bare 18 pt glyph. */
  hasCircle?: boolean;
  /** For an event entered in error. */
  isMuted?: boolean;
};

export function EventIcon({content, hasCircle, isMuted}: Props) {
  const {icon, isFilled, ...appearance} = getEventAppearance(content);
  const tone = isMuted ? 'muted' : appearance.tone;
  return hasCircle ? (
    <GlyphCircle icon={icon} tone={tone} isFilled={isFilled} />
  ) : (
    <Glyph icon={icon} color={tone} size={18} isFilled={isFilled} />
  );
}
