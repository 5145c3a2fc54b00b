import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import type { CalibrationDraft } from '../../stores/calibration/calibrationDraft';
import { useLocale, useStores } from '../../ui/appContext';
import { Sheet } from '../../ui/Sheet';
import { useSheet } from '../../ui/SheetHost';
import { DraftForm } from './DraftForm';
import { DEFAULT_KNOWN_LEVEL_VALUES } from './KnownLevelFields';
import { MatchForm } from './MatchForm';
import { PlaceholderQuestion } from './PlaceholderQuestion';

export type DraftStep = 'form' | 'question' | 'match';

interface DraftSheetProps {
  draft: CalibrationDraft;
  firstStep: DraftStep;
}

/** The steps that turn a draft into a saved calibration. */
export const DraftSheet = observer(function DraftSheet({ draft, firstStep }: DraftSheetProps) {
  const { calibrations } = useStores();
  const { t } = useLocale();
  const { closeSheet } = useSheet();
  const [step, setStep] = useState(firstStep);
  const [knownLevelValues, setKnownLevelValues] = useState(DEFAULT_KNOWN_LEVEL_VALUES);
  const hasUnsavedInput = draft.isEdited || knownLevelValues.meterLevelDb !== null;

  async function saveDraft(): Promise<void> {
    if (draft.needsConfirmation) setStep('question');
    else if (await calibrations.saveDraft(draft)) closeSheet();
  }

  const stepProps = { draft, onSave: () => void saveDraft(), onMatch: () => setStep('match') };
  return (
    <Sheet key={step} title={t(`calibration.${step}.title`)} hasUnsavedInput={hasUnsavedInput}>
      {step === 'form' && <DraftForm {...stepProps} />}
      {step === 'question' && <PlaceholderQuestion {...stepProps} />}
      {step === 'match' && (
        <MatchForm
          draft={draft}
          values={knownLevelValues}
          onChange={setKnownLevelValues}
          onBack={firstStep === 'form' ? () => setStep('form') : null}
        />
      )}
    </Sheet>
  );
});
