export { changeLanguage, signOut, useProfileRefresh } from './api/profile';
export { KycBadge } from './ui/KycBadge';
export { LanguageChoice } from './ui/LanguageChoice';
export { NewPinSteps } from './ui/NewPinSteps';
export { OtpStep } from './ui/OtpStep';
export { PhoneStep } from './ui/PhoneStep';
export { PinStep } from './ui/PinStep';
