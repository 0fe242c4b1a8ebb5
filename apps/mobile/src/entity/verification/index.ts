export { ApplicationDetails } from './ui/ApplicationDetails';
export { BirthDateField } from './ui/BirthDateField';
export { IdentityStep } from './ui/IdentityStep';
export { MediaGrid } from './ui/MediaGrid';
export { PhotoViewer } from './ui/PhotoViewer';
export { PrivateVideo } from './ui/PrivateVideo';
export { SpokenDigitsRow } from './ui/SpokenDigitsRow';
export { VerificationCard } from './ui/VerificationCard';
