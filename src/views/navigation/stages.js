import AssistantScreen from '../assistant/AssistantScreen';
import ChatScreen from '../chat/ChatScreen';
import FindEachOtherScreen from '../chat/FindEachOtherScreen';
import OwnContactScreen from '../chat/OwnContactScreen';
import MatchScreen from '../connections/MatchScreen';
import NoteScreen from '../connections/NoteScreen';
import EventFormScreen from '../events/EventFormScreen';
import NewAnchorScreen from '../events/NewAnchorScreen';
import OrganiserScreen from '../events/OrganiserScreen';
import OwnEventScreen from '../events/OwnEventScreen';
import ForgotPasswordScreen from '../onboarding/ForgotPasswordScreen';
import LockOfferScreen from '../onboarding/LockOfferScreen';
import NewPasswordScreen from '../onboarding/NewPasswordScreen';
import OpenFailedScreen from '../onboarding/OpenFailedScreen';
import PermissionsScreen from '../onboarding/PermissionsScreen';
import ProfileScreen from '../onboarding/ProfileScreen';
import SignInScreen from '../onboarding/SignInScreen';
import WelcomeScreen from '../onboarding/WelcomeScreen';
import BrandPage from '../parts/BrandPage';
import SetIntentScreen from '../radar/SetIntentScreen';
import ReportContentScreen from '../reports/ReportContentScreen';
import ReportPersonScreen from '../reports/ReportPersonScreen';
import BlockedScreen from '../settings/BlockedScreen';
import ChangePasswordScreen from '../settings/ChangePasswordScreen';
import DeleteAccountScreen from '../settings/DeleteAccountScreen';
import DiagnosticsScreen from '../settings/DiagnosticsScreen';
import PasskeysScreen from '../settings/PasskeysScreen';
import HomeTabs from './HomeTabs';

const SIGN_IN_SCREENS = {
  signIn: SignInScreen,
  forgotPassword: ForgotPasswordScreen,
  newPassword: NewPasswordScreen,
};

// The routes of each stage that `selectStage` names. A stage opens on its first.
const SCREENS_BY_STAGE = {
  starting: {starting: BrandPage},
  openFailed: {openFailed: OpenFailedScreen, diagnostics: DiagnosticsScreen},
  welcome: {welcome: WelcomeScreen, ...SIGN_IN_SCREENS},
  signIn: {...SIGN_IN_SCREENS, welcome: WelcomeScreen},
  profileSetup: {profileSetup: ProfileScreen},
  permissions: {permissions: PermissionsScreen},
  lockOffer: {lockOffer: LockOfferScreen},
  ready: {
    home: HomeTabs,
    setIntent: SetIntentScreen,
    match: MatchScreen,
    note: NoteScreen,
    report: ReportPersonScreen,
    reportContent: ReportContentScreen,
    chat: ChatScreen,
    ownContact: OwnContactScreen,
    findEachOther: FindEachOtherScreen,
    assistant: AssistantScreen,
    organiser: OrganiserScreen,
    ownEvent: OwnEventScreen,
    eventForm: EventFormScreen,
    newAnchor: NewAnchorScreen,
    editProfile: ProfileScreen,
    changePassword: ChangePasswordScreen,
    passkeys: PasskeysScreen,
    blocked: BlockedScreen,
    diagnostics: DiagnosticsScreen,
    deleteAccount: DeleteAccountScreen,
  },
};

export {SCREENS_BY_STAGE};
