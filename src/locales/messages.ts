import common from './parts/common.json';
import app from './parts/app.json';
import bags from './parts/bags.json';
import beds from './parts/beds.json';
import codeLog from './parts/codeLog.json';
import codes from './parts/codes.json';
import crrt from './parts/crrt.json';
import debrief from './parts/debrief.json';
import device from './parts/device.json';
import drips from './parts/drips.json';
import eventForms from './parts/eventForms.json';
import handoff from './parts/handoff.json';
import liveCode from './parts/liveCode.json';
import onboarding from './parts/onboarding.json';
import reminders from './parts/reminders.json';
import settings from './parts/settings.json';
import voice from './parts/voice.json';
import watch from './parts/watch.json';
import codeList from './parts/codeList.json';
import criticalCare from './parts/criticalCare.json';

export const messages = {
  common,
  app,
  bags,
  beds,
  codeLog,
  codes,
  crrt,
  debrief,
  device,
  drips,
  eventForms,
  handoff,
  liveCode,
  onboarding,
  reminders,
  settings,
  voice,
  watch,
  codeList,
  criticalCare,
};
