import { type ReactNode, useState } from 'react';

import type { StepPosition } from '~/shared/ui';

import type { CheckedCode } from '../model/checkedCode';
import type { SentCode } from '../model/sentCode';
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
  const [sentCode, setSentCode] = useState<SentCode>();
  const [isEditingPhone, setIsEditingPhone] = useState(false);
  const [checkedCode, setCheckedCode] = useState(initialCode);

  function handleCodeSent(newCode: SentCode): void {
    setSentCode(newCode);
    setIsEditingPhone(false);
  }

  if (checkedCode) {
    return renderNextSteps(checkedCode, {
      ...position,
      step: position.step + 2,
      onBack: () => setCheckedCode(undefined),
    });
  }
  if (sentCode && !isEditingPhone) {
    return (
      <OtpStep
        position={{ ...position, step: position.step + 1, onBack: () => setIsEditingPhone(true) }}
        sentCode={sentCode}
        onResent={setSentCode}
        onChecked={(result) => setCheckedCode({ ...result, phone: sentCode.phone })}
      />
    );
  }
  return (
    <PhoneStep
      position={position}
      question={question}
      previousCode={sentCode}
      onCodeSent={handleCodeSent}>
      {children}
    </PhoneStep>
  );
}
