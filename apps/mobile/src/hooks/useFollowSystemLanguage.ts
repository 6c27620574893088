import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { firstSupportedLanguage } from '../rules/language';
import { phoneChanged } from '../store/slices/phone';
import { useStoreDispatch } from './store';

export function useFollowSystemLanguage(): void {
  const dispatch = useStoreDispatch();
  const systemLanguage = firstSupportedLanguage(useLocales());
  useEffect(() => {
    dispatch(phoneChanged({ systemLanguage }));
  }, [dispatch, systemLanguage]);
}
