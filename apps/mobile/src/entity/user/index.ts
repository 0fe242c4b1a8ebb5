export { signOut, useProfileRefresh } from './api/profile';
export { type CheckedCode, useRecoveryCodeStore } from './model/checkedCode';
export { DeviceRow } from './ui/DeviceRow';
export { KycBadge } from './ui/KycBadge';
export { LanguageChoice } from './ui/LanguageChoice';
export { NewPinSteps } from './ui/NewPinSteps';
export { PhoneCodeSteps } from './ui/PhoneCodeSteps';
export { PinStep } from './ui/PinStep';
export { RoleAreaRow } from './ui/RoleAreaRow';
