import { useCallback } from 'react';
import type { Settings } from '../../domain/profile/profileSchemas';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { updateSettings } from '../../store/profile/profileThunks';

/** Returns a function that stores some settings, and shows a failure. */
export function useUpdateSettings() {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  return useCallback(
    (settings: Partial<Settings>) => runAction(dispatch(updateSettings(settings))),
    [dispatch, runAction],
  );
}
