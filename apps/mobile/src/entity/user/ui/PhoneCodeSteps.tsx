import { type ReactNode, useState } from 'react';

import type { StepPosition } from '~/shared/ui';

import type { CheckedCode } from '../model/checkedCode';
import { OtpStep } from './OtpStep';
import { PhoneStep } from './PhoneStep';

interface PhoneCodeStepsProps {
  /** The position of the first of the two steps. */
  position: StepPosition;
  question: string;
  /** Skips both steps. */
  initialCode?: CheckedCode;
  /** Renders the rest of the flow, starting at `position`. */
  renderNextSteps: (checkedCode: CheckedCode, position: StepPosition) => ReactNode;
  /** Shown below the phone field. */
  children?: ReactNode;
}

/** Asks for a phone number and then for the code sent to it. */
export function PhoneCodeSteps({
  position,
  question,
  initialCode,
  renderNextSteps,
  children,
}: PhoneCodeStepsProps): ReactNode {
  const [phone, setPhone] = useState(initialCode?.phone ?? '');
  const [isCodeSent, setIsCodeSent] = useState(initialCode !== undefined);
  const [checkedCode, setCheckedCode] = useState(initialCode);

  function handleCodeSent(sentToPhone: string): void {
    setPhone(sentToPhone);
    setIsCodeSent(true);
  }

  if (!isCodeSent) {
    return (
      <PhoneStep
        position={position}
        question={question}
        initialPhone={phone}
        onCodeSent={handleCodeSent}>
        {children}
      </PhoneStep>
    );
  }
  if (!checkedCode) {
    return (
      <OtpStep
        position={{ ...position, step: position.step + 1, onBack: () => setIsCodeSent(false) }}
        phone={phone}
        onChecked={(result) => setCheckedCode({ ...result, phone })}
      />
    );
  }
  return renderNextSteps(checkedCode, {
    ...position,
    step: position.step + 2,
    onBack: () => setCheckedCode(undefined),
  });
}
