export { useBranches } from './api/useBranches';
export { useBranchMessages } from './model/messages';
export { useTellerBranch } from './model/tellerBranch';
export { BranchList } from './ui/BranchList';
export { TellerBranchField } from './ui/TellerBranchField';
