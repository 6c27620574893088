import { useState } from 'react';

import { useStored } from '../../hooks/store';
import { isSameData } from '../../rules/isSameData';
import {
  BLANK_PROFILE_FORM,
  formOfProfile,
  physiqueOf,
  readProfileForm,
  type ProfileForm,
} from '../../rules/profileForm';
import { selectSavedProfile, selectToday } from '../../store/selectors/diary';
import { saveProfile } from '../../store/thunks/profile';
import { useRecord } from '../badges/useRecord';
import type { ProfileFieldsProps } from './ProfileFields';

type ProfileEditor = {
  fields: ProfileFieldsProps;
  hasChanges: boolean;
  isSaved: boolean;
  rejectedSaves: number;
  save: () => void;
};

export function useProfileEditor(): ProfileEditor {
  const record = useRecord();
  const saved = useStored(selectSavedProfile);
  const untouched = saved ? formOfProfile(saved) : BLANK_PROFILE_FORM;
  const [edits, setEdits] = useState<Partial<ProfileForm>>({});
  const form = { ...untouched, ...edits };
  const [rejectedSaves, setRejectedSaves] = useState(0);
  const [isSaved, setIsSaved] = useState(false);
  const reading = readProfileForm(form, useStored(selectToday), saved);

  function save(): void {
    const physique = physiqueOf(reading);
    const { waterGoalMl } = reading;
    if (!physique || !waterGoalMl) return setRejectedSaves(rejectedSaves + 1);
    void record('save', saveProfile({ ...physique, waterGoalMl, unitSystem: form.units })).then(
      setIsSaved,
    );
  }

  return {
    fields: {
      form,
      reading,
      hasTriedToSave: rejectedSaves > 0,
      onChange: (change) => setEdits((before) => ({ ...before, ...change })),
    },
    hasChanges: !isSameData(form, untouched),
    isSaved,
    rejectedSaves,
    save,
  };
}
